import { expect, test } from '@playwright/test';

import { createProfile, getEditorField, seedProfile } from './support/profiles';

test.use({ timezoneId: 'America/Los_Angeles' });

function getButton(page, name) {
  return page.getByRole('button', { name, exact: true });
}

async function selectDate(page, date) {
  const [year, month, day] = date.split('-').map((part) => String(Number(part)));
  await getButton(page, /^Change date/).click();
  await getEditorField(page, 'Day').fill(day);
  await page.getByRole('combobox', { name: 'Month' }).selectOption(month);
  await getEditorField(page, 'Year').fill(year);
  await getButton(page, 'Show this date').click();
}

async function expectDate(page, date) {
  await expect(getButton(page, `Change date, now ${date}`)).toBeVisible();
}

test('stepping across a clock change never repeats or skips a day', async ({ page }) => {
  await page.goto('/transits');

  await selectDate(page, '2024-03-09');
  await expect(page.getByText('At 12:00 local time (UTC−08:00)')).toBeVisible();
  for (const date of ['Sunday 10 March 2024', 'Monday 11 March 2024']) {
    await getButton(page, 'Next day').click();
    await expectDate(page, date);
    await expect(page.getByText('At 12:00 local time (UTC−07:00)')).toBeVisible();
  }

  await selectDate(page, '2024-11-04');
  for (const date of ['Sunday 3 November 2024', 'Saturday 2 November 2024']) {
    await getButton(page, 'Previous day').click();
    await expectDate(page, date);
  }
});

test('dates stop at 1800 and 2100', async ({ page }) => {
  await page.goto('/transits');

  await selectDate(page, '1800-01-01');
  await expect(getButton(page, 'Previous day')).toBeDisabled();
  await expect(getButton(page, 'Sun in Sagittarius')).toBeVisible();

  await selectDate(page, '2100-12-31');
  await expect(getButton(page, 'Next day')).toBeDisabled();

  await selectDate(page, '2101-01-01');
  await expect(page.getByText('Choose a date from 1800 to 2100.')).toBeVisible();
});

test('Transits shows natal houses, the coming year and Sade Sati in local time', async ({
  page,
}) => {
  await seedProfile(page);
  await page.goto('/transits');
  await selectDate(page, '2027-03-02');
  await expect(page.getByRole('group', { name: 'Transit chart' })).toBeInViewport({ ratio: 1 });
  // In events.json the Sun enters Aquarius at 04:39 UTC on 13 February, and Pisces at 01:30 on 15 March.
  await expect(page.getByRole('listitem').filter({ hasText: 'Sun in Aquarius' })).toContainText(
    /9th house from the ascendant.*1st house from the Moon.*12 Feb 2027, 20:(3[89]|40).*14 Mar 2027, 18:(29|3[01])/,
  );

  await page.getByRole('tab', { name: 'Coming up' }).click();
  await expect(page.getByText('Saturn re-enters Pisces')).toBeVisible();
  await expect(page.getByRole('heading', { name: 'February 2028' })).toBeVisible();

  await page.getByRole('tab', { name: 'Sade Sati' }).click();
  await expect(page.getByText('This Sade Sati ends on 23 February 2028.')).toBeVisible();
});

test('the explorer follows the keyboard, the step buttons and the pointer', async ({ page }) => {
  await createProfile(page, { date: '2023-09-15', time: '04:39', certainty: 'approximate' });
  await getButton(page, /Explore the birth time/).click();
  const slider = page.getByRole('slider', { name: 'Birth time' });
  await expect(slider).toBeInViewport({ ratio: 1 });

  await slider.press('Home');
  await slider.press('ArrowRight');
  await expect(slider).toHaveAttribute('aria-valuetext', /^03:40/);
  await expect(page.getByRole('img', { name: /^1st house, Cancer/ })).toBeVisible();

  // The ascendant changes its pada and its D10 sign before it enters Leo at 04:02:34.
  await getButton(page, 'Next change').click();
  await getButton(page, 'Next change').click();
  await getButton(page, 'Next change').click();
  await expect(slider).toHaveAttribute('aria-valuetext', /^04:03.*Leo/);
  await getButton(page, 'Previous change').click();
  await expect(slider).toHaveAttribute('aria-valuetext', /^04:02.*Cancer/);

  await slider.click();
  await expect(slider).toHaveAttribute('aria-valuetext', /^04:39/);
  await expect(page.getByRole('img', { name: /^1st house, Leo/ })).toBeVisible();
  const { x, width } = await slider.boundingBox();
  const getCursorX = async () => (await page.getByTestId('minute-cursor').boundingBox()).x;
  await expect.poll(getCursorX).toBeCloseTo(x + width / 2, 0);
});

test('Panchanga keeps the chosen place, and uses its clock', async ({ page }) => {
  await page.goto('/panchanga');
  await getButton(page, 'Choose a place').click();
  await getButton(page, 'Use this place').click();
  await expect(getEditorField(page, 'Latitude')).toHaveAttribute('aria-invalid', 'true');

  await getEditorField(page, 'Latitude').fill('28.61');
  await getEditorField(page, 'Longitude').fill('77.21');
  await getButton(page, 'Use this place').click();
  await expect(page.getByText('Times are for Asia/Kolkata, UTC+05:30.')).toBeVisible();

  await page.reload();
  await selectDate(page, '2029-10-10');
  await expect(page.getByRole('listitem').filter({ hasText: 'Shukla Tritiya' })).toContainText(
    'until 13:41',
  );
});
