import type { Script } from '@/content/languages';
import { FRAME_SIZE } from '@/lib/domain/diagram/geometry';
import {
  CORNER_RADII,
  LINE_HEIGHT_RATIOS,
  MIN_FONT_SIZES,
  PALETTES,
} from '@/lib/platform/theme/tokens';

const colors = PALETTES.light;
const radius = `${CORNER_RADII.control}px`;

/** Page size and margins are absent: the PDF exporter sets them, differently on each platform. */
const RULES = `
  * { box-sizing: border-box; margin: 0; padding: 0; }
  html { -webkit-print-color-adjust: exact; print-color-adjust: exact; -webkit-text-size-adjust: none; }
  body {
    font: var(--text-size)/var(--line-height) 'Noto Sans', 'Noto Sans Devanagari', -apple-system, Roboto, sans-serif;
    font-variant-numeric: tabular-nums; color: ${colors.foreground}; overflow-wrap: break-word;
    padding: 0 1px;
  }
  h1 { font-size: 26px; margin: 14px 0 4px; }
  h2 { font-size: 15px; color: ${colors.accent}; margin-bottom: 6px; }
  h3 { font-size: 13px; }
  h1, h2, h3, th, strong { font-weight: 600; }
  section { margin-top: 18px; }
  section, .frame, .note, tr { break-inside: avoid; }
  section:has(> section) { break-inside: auto; }
  h2, h3, h2 + p, h3 + p { break-after: avoid; }
  section > :is(dl, p):has(~ section) { break-after: avoid; }
  section > * + * { margin-top: 8px; }
  svg { display: block; }

  .muted, dt { color: ${colors.muted}; }
  .columns { display: grid; gap: 10px; grid-template-columns: repeat(2, minmax(0, 1fr)); }
  .columns.three { grid-template-columns: repeat(3, minmax(0, 1fr)); }
  .frame { border: 1px solid ${colors.border}; border-radius: ${radius}; overflow: hidden; }
  .note { background: ${colors.actionTint}; border-radius: ${radius}; padding: 10px 12px; }
  .badge {
    display: inline-block; padding: 0 6px; border-radius: ${radius}; font-size: var(--fine-size); font-weight: 600;
    background: ${colors.accentTint}; color: ${colors.accent};
  }
  .badge.uncertain { background: ${colors.actionTint}; color: ${colors.actionText}; border: 1px solid; }

  .masthead {
    display: flex; align-items: center; gap: 8px; padding: 8px 16px 8px 8px; border-radius: ${radius};
    background: ${colors.heroStart}; color: ${colors.onHero};
  }
  .masthead svg { width: 52px; height: 52px; }
  .masthead div { flex: 1; }
  .masthead strong { font-size: 18px; }
  .masthead strong span { color: ${colors.onHeroAccent}; }
  header dd { font-size: 13px; font-weight: 600; }

  .diagrams { gap: 18px; }
  .diagrams svg { width: 100%; }
  .figure { grid-template-columns: var(--figure-width) minmax(0, 1fr); gap: 14px; align-items: start; }
  .figure svg { width: 100%; }
  .figure th, .figure td { padding: 2px 8px; font-size: var(--small-size); }
  .legend { display: flex; flex-wrap: wrap; gap: 0 16px; font-size: var(--fine-size); }

  table { width: 100%; border-collapse: collapse; }
  th, td { padding: 4px 10px; text-align: left; }
  thead th { background: ${colors.accentTint}; color: ${colors.accent}; }
  tbody tr:nth-child(even) { background: ${colors.page}; }
  tbody tr.highlighted { background: ${colors.actionTint}; }
  .highlighted th { color: ${colors.actionText}; }
  .value { white-space: nowrap; }
  .dense { font-size: var(--fine-size); }
  .dense th, .dense td { padding: 3px 6px; }
  .compact { font-size: var(--small-size); }
  .compact th, .compact td { padding: 1px 8px; }
  .compact .highlighted { font-weight: 600; }
  .compact thead th { padding: 3px 8px; }
  .compact td:last-child { text-align: right; padding-left: 0; }

  .bar { width: 100%; }
  .track { position: relative; height: 8px; border-radius: 4px; background: ${colors.border}; }
  .track div { position: absolute; height: 100%; border-radius: inherit; background: ${colors.accent}; }
  .track .possible { opacity: 0.4; }
  .track .mark { top: -3px; width: 2px; height: 14px; background: ${colors.foreground}; outline: 1px solid ${colors.card}; }

  .candidates td, .candidates th { padding: 2px 10px 2px 0; vertical-align: top; border-top: 1px solid ${colors.border}; }
  .candidates ~ .candidates > p { display: none; }
  .candidates td { white-space: pre-line; }
  .candidates th { width: 25%; }
  .candidates tbody tr { background: none; }

  .readings { margin-top: 10px; break-inside: avoid; }
  article { padding: 10px 12px; }
  article.candidate { border: 1px dashed ${colors.actionText}; }
  article header { display: flex; align-items: center; gap: 4px; }
  article h3 { flex: 1; }
  article p + p { margin-top: 6px; }
  .question { padding-left: 8px; border-left: 2px solid ${colors.line}; color: ${colors.accent}; }

  section > footer { margin-top: 16px; padding-top: 8px; border-top: 1px solid ${colors.line}; font-size: var(--fine-size); }
`;

/** In pixels. Devanagari keeps its minimum size in tables, footnotes and the diagrams beside tables. */
const REDUCED_SIZES: Record<Script, { small: number; fine: number; figure: number }> = {
  latin: { small: 11, fine: 10, figure: 220 },
  devanagari: {
    small: MIN_FONT_SIZES.devanagari,
    fine: MIN_FONT_SIZES.devanagari,
    figure: FRAME_SIZE,
  },
};

export function buildStylesheet(script: Script): string {
  const { small, fine, figure } = REDUCED_SIZES[script];
  return `:root {
    --text-size: ${MIN_FONT_SIZES[script]}px; --small-size: ${small}px; --fine-size: ${fine}px;
    --line-height: ${LINE_HEIGHT_RATIOS[script]}; --figure-width: ${figure}px;
  }${RULES}`;
}
