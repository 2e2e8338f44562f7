import { openTab } from '../support/navigation';
import { checkSheet, getButton, LONG_NAME, openWithRecords } from './flow-steps';

export async function visitDates(page, checkScreen) {
  await openWithRecords(page, '/find-a-date', '2026-10-01T09:00:00Z');
  await page.getByRole('heading', { name: /days fit/ }).waitFor();
  await checkScreen('Find a date');
  for (const buttonName of [/^Dates to search/, /^Rules/, /November 2026/]) {
    await checkSheet(page, checkScreen, buttonName);
  }

  await openTab(page, 'Calendar');
  await checkSheet(page, checkScreen, 'Export');
  await getButton(page, 'Family dates').click();
  await getButton(page, 'Add an anniversary').click();
  await page.getByRole('textbox', { name: 'Name', exact: true }).fill(LONG_NAME);
  await checkScreen('Anniversary by date');
  for (const name of ['Month and tithi', 'Ashvina', 'Krishna (waning)', '8 Ashtami']) {
    await page.getByRole('radio', { name }).click();
  }
  await checkScreen('Anniversary by tithi');
  await getButton(page, 'Save').click();
  await page.getByText(/^Calculated for/).waitFor();
  await checkScreen('Family dates');
  await checkSheet(page, checkScreen, /^Shraddha for .*October 2026/);
}
