import { openDrawerTile, switchProfile } from '../support/navigation';
import { checkSheet, getButton, LONG_NAME, openWithRecords, selectSection } from './flow-steps';

async function visitPrintout(page, checkScreen) {
  await getButton(page, /^How this was calculated/).click();
  await getButton(page, 'Match my printout').click();
  await checkScreen('Match my printout');
  // Dev's Moon is at Libra 19°58′ with Lahiri's ayanamsa, and 1°27′ further with Raman's.
  await page.getByRole('textbox', { name: 'Moon' }).fill('Tula 21-25');
  await getButton(page, 'Find the difference').click();
  await checkScreen('Explained printout');
  await checkSheet(page, checkScreen, 'See before and after');
  await getButton(page, 'Back').click();
}

async function visitKundliTime(page, checkScreen) {
  await getButton(page, 'Find it from an old kundli').click();
  await getButton(page, /^Ascendant’s sign/).click();
  await page.getByRole('radio', { name: '5 Leo' }).click();
  await checkScreen('Birth time from a kundli');
  await getButton(page, 'Back').click();
}

async function visitMatchSections(page, checkScreen) {
  await openDrawerTile(page, 'Matching');
  await getButton(page, /Bride’s role/).click();
  await page.getByRole('radio', { name: 'Zoë' }).click();
  await selectSection(page, 'Compare');
  await getButton(page, 'Choose profiles').click();
  for (const name of [LONG_NAME, 'Dev']) await page.getByRole('checkbox', { name }).click();
  await getButton(page, 'Done').click();
  await checkScreen('Compare');
  await getButton(page, /^Dev/).click();
  for (const section of ['Kootas', 'Poruthams', 'Mangal']) {
    await selectSection(page, section);
    await checkScreen(section);
  }
}

export async function visitFamilyTools(page, checkScreen) {
  await openWithRecords(page, '/');
  await switchProfile(page, 'Dev');
  await selectSection(page, 'Details');
  await getButton(page, /^Birth summary/).click();
  await checkScreen('Birth summary');
  await visitPrintout(page, checkScreen);
  await switchProfile(page, 'Zoë');
  await visitKundliTime(page, checkScreen);
  await visitMatchSections(page, checkScreen);
}
