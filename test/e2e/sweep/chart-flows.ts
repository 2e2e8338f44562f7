import { openDrawerTile, switchProfile } from '../support/navigation';
import { checkSheet, getButton, LONG_NAME, openWithRecords, selectSection } from './flow-steps';

export async function visitCharts(page, checkScreen) {
  await openWithRecords(page, '/');
  await checkScreen('Diagram');
  await checkSheet(page, checkScreen, /^1st house/);
  await checkSheet(page, checkScreen, 'Saturn');
  for (const section of ['Details', 'Interpretations', 'Dasha']) {
    await selectSection(page, section);
    await checkScreen(section);
  }
  await selectSection(page, 'Interpretations');
  await checkSheet(page, checkScreen, /1 in [\d,]+ births/);

  await switchProfile(page, 'Dev');
  await selectSection(page, 'Details');
  await checkScreen('Details for an approximate time');
  await checkSheet(page, checkScreen, /nakshatra is uncertain/);
  await getButton(page, /^Explore/).click();
  await checkScreen('Explorer');
  await getButton(page, 'Back').click();

  await switchProfile(page, 'Zoë');
  await checkScreen('Details for an unknown time');
  await getButton(page, /^Explore/).click();
  await checkScreen('Explorer for an unknown time');
}

export async function visitStudies(page, checkScreen) {
  // The layout of Transits and Panchanga depends on the date and the time of day.
  await openWithRecords(page, '/transits', '2027-05-06T09:00:00Z');
  await checkScreen('Transits');
  await checkSheet(page, checkScreen, /^Change date/);
  for (const section of ['Coming up', 'Sade Sati']) {
    await selectSection(page, section);
    await checkScreen(section);
  }

  for (const [tile, sheetButtonName] of [
    ['Panchanga', /^Change( place)?$/],
    ['Matching', /Bride’s role/],
  ]) {
    await openDrawerTile(page, tile);
    await checkScreen(tile);
    await checkSheet(page, checkScreen, sheetButtonName);
  }
  for (const [role, name] of [
    [/Bride’s role/, LONG_NAME],
    [/Groom’s role/, 'Dev'],
  ]) {
    await getButton(page, role).click();
    await page.getByRole('radio', { name }).click();
  }
  await getButton(page, /^Graha/).click();
  await checkScreen('Matching result');
}
