import { checkSheet, getButton, openWithRecords, selectSection } from './flow-steps';

export async function visitCalendar(page, checkScreen) {
  // This month has six weeks, two eclipses and several festivals.
  await openWithRecords(page, '/calendar', '2027-08-10T09:00:00Z');
  await getButton(page, /^Total solar eclipse/).waitFor();
  await checkScreen('Month');
  for (const buttonName of [/^Raksha Bandhan/, /^Change month/, 'Calendar options']) {
    await checkSheet(page, checkScreen, buttonName);
  }
  for (const section of ['Fasts', 'Eclipses']) {
    await selectSection(page, section);
    await checkScreen(section);
  }
}
