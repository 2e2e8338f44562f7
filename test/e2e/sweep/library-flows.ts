import { CHART_FIXTURE_PATHS, pickChartFiles } from '../support/chart-files';
import { dismissToast } from '../support/toast';
import { getButton, LONG_NAME } from './flow-steps';

const CSV_WITH_QUESTIONS = [
  'Name,Date,Time,Place,Lat,Lon,Zone,Gender',
  `${LONG_NAME},1990-06-15,06:30,Thiruvananthapuram,8.52,76.94,0,f`,
  'Ravi,03/04/1985,18:05,Delhi,28.61,77.21,5.5,m',
  'Meera,1972-03-09,,Pune,,,,f',
].join('\n');

export async function visitChartImport(page, checkScreen) {
  await page.goto('/profiles');
  await pickChartFiles(page, {
    name: 'family.csv',
    mimeType: 'text/csv',
    buffer: Buffer.from(CSV_WITH_QUESTIONS),
  });
  await page.getByText('Columns of family.csv').click();
  await checkScreen('Chart import preview');
  await getButton(page, 'Cancel').click();
  await checkScreen('Import charts');

  await getButton(page, 'Back').click();
  await pickChartFiles(page, CHART_FIXTURE_PATHS);
  await getButton(page, /^Add \d+ profiles/).click();
  await getButton(page, 'Sort and filter').click();
  await dismissToast(page);
  await checkScreen('Profiles with search and sorting');
}
