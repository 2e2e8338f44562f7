export const CHART_FIXTURE_PATHS = ['family.csv', 'friends.aaf', 'Nima Sherpa.jhd'].map(
  (name) => `test/fixtures/chart-files/${name}`,
);

/** From Profiles, opens the import preview of `files`. */
export async function pickChartFiles(page, files) {
  await page.getByRole('button', { name: 'Import charts' }).click();
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    page.getByRole('button', { name: 'Choose files' }).click(),
  ]);
  await chooser.setFiles(files);
}
