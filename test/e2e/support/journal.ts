import { getEditorField } from './profiles';
import { dismissToast } from './toast';

export async function saveEntry(page) {
  await page.getByRole('dialog').getByRole('button', { name: 'Save', exact: true }).click();
  await page.getByRole('dialog').waitFor({ state: 'hidden' });
  await dismissToast(page);
}

/** Starts from any screen that has the button "Add a life event". */
export async function addLifeEvent(page, title, date) {
  const [year, month, day] = date.split('-').map((part) => String(Number(part)));
  await page.getByRole('button', { name: 'Add a life event' }).click();
  await getEditorField(page, 'What happened').fill(title);
  await getEditorField(page, 'Day').fill(day);
  await page.getByRole('combobox', { name: 'Month' }).selectOption(month);
  await getEditorField(page, 'Year').fill(year);
  await saveEntry(page);
}
