import type { Body, SignId } from '@/lib/domain/astrology/zodiac';

/** SVG path data on a square grid of this size. Outlines are stroked, never filled. */
export const GLYPH_GRID_SIZE = 24;

function traceCircle(x: number, y: number, radius: number): string {
  const arc = `a${radius} ${radius} 0 1 0`;
  return `M${x - radius} ${y}${arc} ${radius * 2} 0${arc} ${-radius * 2} 0Z`;
}

export const SIGN_OUTLINES: Record<SignId, string> = {
  aries:
    'M12 21C12 12 10.5 4 6.5 4C2.5 4 1.8 9 5 10.8M12 21C12 12 13.5 4 17.5 4C21.5 4 22.2 9 19 10.8',
  taurus: `${traceCircle(12, 15.25, 5.75)}M3.5 3.5C8 3.5 6.8 9.5 12 9.5C17.2 9.5 16 3.5 20.5 3.5`,
  gemini: 'M4 3.5Q12 7.5 20 3.5M4 20.5Q12 16.5 20 20.5M8.75 5.2V18.8M15.25 5.2V18.8',
  cancer: `${traceCircle(6, 9.5, 3)}${traceCircle(18, 14.5, 3)}M4.1 7.2C8.5 3.6 16 3.8 21 7.2M19.9 16.8C15.5 20.4 8 20.2 3 16.8`,
  leo: `${traceCircle(6.75, 14, 3.25)}M9.8 12.9C9.2 11 8.3 9.4 8.3 7.5C8.3 1.5 17.7 1.5 17.7 7.5C17.7 11.5 14.7 14.8 14.7 18.2C14.7 21.3 18.6 21.9 20.3 19.2`,
  virgo:
    'M2.5 4.5Q4.5 4.8 4.5 8V17M4.5 8C4.5 3.3 9.5 3.3 9.5 8V17M9.5 8C9.5 3.3 14.5 3.3 14.5 8V15Q14.5 19.8 19 21M14.5 12.5C16 8 21 8.2 21 12.3C21 16.3 17 19.3 12 20',
  libra: 'M3 19.5H21M3 15H9V13.6A5 5 0 1 1 15 13.6V15H21',
  scorpio:
    'M2.5 4.5Q4.5 4.8 4.5 8V18M4.5 8C4.5 3.3 9.75 3.3 9.75 8V18M9.75 8C9.75 3.3 15 3.3 15 8V15Q15 18 18 18H22M19.5 15.5L22 18L19.5 20.5',
  sagittarius: 'M4 20L20 4M12 4H20V12M6 11L13 18',
  capricorn:
    'M2.8 5C5.5 5 6.6 9.5 7 14C7.6 9 9 4.5 11.2 4.5C14.4 4.5 12.3 12 14.3 16C16 19.4 21 18.6 21 15C21 11.4 16.2 10.8 14.6 15.4C13.6 18.3 12.6 20.5 9.3 20.5',
  aquarius:
    'M2.5 10.5L7 6.5L8.8 10.3L13.2 6.5L15 10.3L19.4 6.5L21.5 10.5M2.5 17.5L7 13.5L8.8 17.3L13.2 13.5L15 17.3L19.4 13.5L21.5 17.5',
  pisces: 'M5 3.5C10.5 8 10.5 16 5 20.5M19 3.5C13.5 8 13.5 16 19 20.5M4.5 12H19.5',
};

export const BODY_OUTLINES: Record<Body | 'ascendant', string> = {
  ascendant: 'M2.5 19.5H21.5M6 19.5A6 6 0 0 1 18 19.5M12 10V3.5M9 6.5L12 3.5L15 6.5',
  sun: `${traceCircle(12, 12, 8.5)}${traceCircle(12, 12, 1)}M11.5 12H12.5`,
  moon: 'M7 3.9A8.75 8.75 0 1 1 7 20.1A8.2 8.2 0 0 0 7 3.9Z',
  mars: `${traceCircle(9.75, 14.25, 6)}M14 10L20.25 3.75M14.5 3.75H20.25V9.5`,
  mercury: `${traceCircle(12, 10.75, 4.5)}M7.5 2.25A4.53 4.53 0 0 0 16.5 2.25M12 15.25V22M8.75 18.75H15.25`,
  jupiter: 'M4.5 8C4 2.8 11.5 2.2 11.5 7.5C11.5 11 8.5 14.2 5 16H20.5M16.5 4V21',
  venus: `${traceCircle(12, 8.5, 5.75)}M12 14.25V21.75M8.25 18.25H15.75`,
  saturn:
    'M8.5 2.5V17M5 6H12.5M8.5 13C10 8.6 17 8.6 17 13C17 16 14.3 17.4 14.3 19.6C14.3 21.7 17 22 18.3 20.5',
  rahu: `${traceCircle(6, 17.75, 2.75)}${traceCircle(18, 17.75, 2.75)}M8.7 17.2C8.2 14.4 6 12.8 6 9.5A6 6 0 0 1 18 9.5C18 12.8 15.8 14.4 15.3 17.2`,
  ketu: `${traceCircle(6, 6.25, 2.75)}${traceCircle(18, 6.25, 2.75)}M8.7 6.8C8.2 9.6 6 11.2 6 14.5A6 6 0 0 0 18 14.5C18 11.2 15.8 9.6 15.3 6.8`,
};

export const CHART_OUTLINES = {
  north:
    'M2.5 2.5H21.5V21.5H2.5ZM2.5 2.5L21.5 21.5M21.5 2.5L2.5 21.5M12 2.5L21.5 12L12 21.5L2.5 12Z',
  south: 'M2 2H22V22H2ZM7 2V22M17 2V22M2 7H22M2 17H22M12 2V7M12 17V22M2 12H7M17 12H22',
};
