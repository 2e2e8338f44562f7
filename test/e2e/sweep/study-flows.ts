import { switchProfile } from '../support/navigation';
import { checkSheet, getButton, openWithRecords } from './flow-steps';

/** Each entry's title, and the name of a button on its screen that opens a sheet. */
const ENTRIES = [
  ['Planets’ conditions', /Moon: Dignity/],
  ['Shadbala', /rupas\. Moon/],
  ['Compound friendship', /How Moon regards/],
  ['Bhava chalit', /Moon’s bhava/],
  ['KP cusps and planets', /Moon in KP/],
  ['Chara karakas', /Atmakaraka, of eight/],
  ['Arudha padas', /Upapada’s sign/],
  ['Gulika and Mandi', /Mandi’s position/],
  ['Divisional charts', /^Choose a division/],
  ['Yogas', null],
  ['Ashtakavarga', /^4th house/],
  ['Annual chart', /^Choose a year/],
];

/** Hidden for Dev, whose Moon's nakshatra is uncertain. */
const DASHA_ENTRIES = [
  ['Yogini dasha', /First period: show/],
  ['Chara dasha', /Scorpio: years/],
];

async function visitEntries(page, checkScreen, entries) {
  for (const [title, sheetButtonName] of entries) {
    await getButton(page, new RegExp(`^${title}`)).click();
    await checkScreen(title);
    if (sheetButtonName) await checkSheet(page, checkScreen, sheetButtonName);
    await getButton(page, 'Back').click();
  }
}

export async function visitStudyIndex(page, checkScreen) {
  await openWithRecords(page, '/study');
  await checkScreen('Study');
  await visitEntries(page, checkScreen, DASHA_ENTRIES);
  // An approximate time adds ranges and "?" marks, which take the most room.
  await switchProfile(page, 'Dev');
  await visitEntries(page, checkScreen, ENTRIES);
}
