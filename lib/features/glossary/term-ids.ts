import type { Content } from '@/content/languages';
import {
  BODIES,
  NAKSHATRA_IDS,
  SIGN_IDS,
  VIMSHOTTARI_SEQUENCE,
  type Body,
} from '@/lib/domain/astrology/zodiac';

// prettier-ignore
export const HOUSE_IDS = [
  'house-1', 'house-2', 'house-3', 'house-4', 'house-5', 'house-6',
  'house-7', 'house-8', 'house-9', 'house-10', 'house-11', 'house-12',
] as const;
type HouseId = (typeof HOUSE_IDS)[number];

/** `house` runs from 1 to 12. */
export function getHouseId(house: number): HouseId {
  return HOUSE_IDS[house - 1];
}

export function getDashaId(lord: Body): `${Body}-dasha` {
  return `${lord}-dasha`;
}

const DASHA_IDS = VIMSHOTTARI_SEQUENCE.map(({ lord }) => getDashaId(lord));

/** Each category's articles, in reading order. */
export const ARTICLE_IDS_BY_CATEGORY = {
  basics: [
    'what-is-jyotisha',
    'planets-signs-houses',
    'reading-the-diamond',
    'sidereal-and-western',
    'why-birth-time-matters',
    'nakshatras-and-padas',
    'transits',
    'sun-and-moon-signs',
  ],
  signs: SIGN_IDS,
  planets: BODIES,
  houses: HOUSE_IDS,
  nakshatras: NAKSHATRA_IDS,
  dashas: ['vimshottari-dasha', ...DASHA_IDS, 'yogini-dasha', 'ashtottari-dasha', 'chara-dasha'],
  calendar: [
    'panchanga',
    'lunar-months',
    'festival-days',
    'monthly-fasts',
    'hours-of-the-day',
    'eclipses',
    'tithi-anniversaries',
    'choosing-a-day',
  ],
  techniques: [
    'south-indian-chart',
    'divisional-charts',
    'planet-condition',
    'chart-portrait',
    'yogas',
    'ruler-yogas',
    'feared-yogas',
    'ashtakavarga',
    'six-strengths',
    'five-friendships',
    'bhava-chalit-chart',
    'kp-system',
    'chara-karakas',
    'arudha-padas',
    'gulika-and-mandi',
    'sade-sati',
    'annual-charts',
    'planetary-returns',
    'birth-summary',
    'matching',
    'poruthams',
    'old-kundli',
    'ayanamsas-and-nodes',
  ],
} as const;

export type CategoryId = keyof typeof ARTICLE_IDS_BY_CATEGORY;
export type ArticleId = (typeof ARTICLE_IDS_BY_CATEGORY)[CategoryId][number];

export const CATEGORY_IDS = Object.keys(ARTICLE_IDS_BY_CATEGORY) as CategoryId[];
export const ARTICLE_IDS: readonly ArticleId[] = Object.values(ARTICLE_IDS_BY_CATEGORY).flat();

export function isArticleId(value: unknown): value is ArticleId {
  return ARTICLE_IDS.some((id) => id === value);
}

/** Terms that have an article of their own, under the same id. */
const SUBJECT_IDS = [...SIGN_IDS, ...BODIES, ...HOUSE_IDS, ...NAKSHATRA_IDS, ...DASHA_IDS];
export type SubjectId = (typeof SUBJECT_IDS)[number];

/** A subject, or a concept that is explained inside an article on a wider topic. */
export type TermId = keyof Content['glossary'];

export function isSubjectId(id: TermId | ArticleId): id is SubjectId {
  return SUBJECT_IDS.some((subjectId) => subjectId === id);
}
