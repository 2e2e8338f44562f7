import { addLifeEvent, saveEntry } from '../support/journal';
import { openDrawerTile } from '../support/navigation';
import { getEditorField } from '../support/profiles';
import { checkSheet, getButton, openWithRecords } from './flow-steps';

export async function visitJournal(page, checkScreen) {
  await openWithRecords(page, '/journal');
  await getButton(page, 'Answer today’s question').click();
  await getButton(page, /^Answer: /).click();
  await getEditorField(page, 'Your answer').fill('The walk by the river, before the rain.');
  await checkScreen('Answer sheet');
  await saveEntry(page);
  await checkSheet(page, checkScreen, /^Share as a picture: Lucky Guide/);

  await openDrawerTile(page, 'Journal');
  await addLifeEvent(page, 'Moved to Pune', '2015-03-12');
  await checkScreen('Journal');
  await checkSheet(page, checkScreen, 'Edit: Moved to Pune');
}
