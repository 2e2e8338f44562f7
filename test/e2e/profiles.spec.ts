import { expect, test } from '@playwright/test';

import { openDrawerTile } from './support/navigation';
import { fillProfileForm, getEditorField, getSaveButton, seedProfile } from './support/profiles';

const PARIS = { time: '02:30', latitude: 48.85, longitude: 2.35 };

test.use({ timezoneId: 'America/Los_Angeles' });

test('acceptance check 1: a new guest reaches the empty Profiles screen', async ({ page }) => {
  await page.goto('/');
  await expect(page.getByText(/no substitute for/)).toBeVisible();

  await page.getByRole('button', { name: 'Continue as guest' }).click();

  await expect(page).toHaveURL('/profiles');
  await expect(page.getByRole('button', { name: 'Create your first birth profile' })).toBeVisible();
});

test('an edit appears in the list and in the reopened editor', async ({ page }) => {
  await seedProfile(page);
  await page.goto('/profiles');
  await page.getByRole('button', { name: 'Edit Asha' }).click();
  await getEditorField(page, 'Name').fill('Asha Rao');
  await getSaveButton(page).click();
  await expect(page).toHaveURL('/');

  await openDrawerTile(page, 'Profiles');
  await expect(
    page.getByRole('radio', { name: /Asha Rao.*15 June 1990.*Exact time/ }),
  ).toBeChecked();
  await page.getByRole('button', { name: 'Edit Asha Rao' }).click();

  await expect(getEditorField(page, 'Name')).toHaveValue('Asha Rao');
});

test('leaving a changed form needs a confirmation', async ({ page }) => {
  await page.goto('/profiles');
  await page.getByRole('button', { name: 'Create your first birth profile' }).click();
  await getEditorField(page, 'Name').fill('Asha');

  await page.evaluate(() => window.history.back());
  await page.getByRole('button', { name: 'Keep editing' }).click();
  await expect(getEditorField(page, 'Name')).toHaveValue('Asha');

  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('button', { name: 'Discard' }).click();
  await expect(page.getByRole('button', { name: 'Create your first birth profile' })).toBeVisible();
});

test.describe('a new profile', () => {
  test.beforeEach(({ page }) => page.goto('/profile/new'));

  test('acceptance check 5: a denied location leaves manual entry open', async ({
    page,
    context,
  }) => {
    // Granting an empty list denies every permission.
    await context.grantPermissions([]);

    await page.getByRole('button', { name: 'Use current location' }).click();

    await expect(page.getByText('Enter birthplace manually', { exact: true })).toBeVisible();
    for (const name of ['Latitude', 'Longitude', 'Time zone']) {
      await expect(getEditorField(page, name)).toBeEditable();
    }
  });

  test('acceptance check 6: a detected location blocks Save until confirmed', async ({
    page,
    context,
  }) => {
    await context.grantPermissions(['geolocation']);
    await context.setGeolocation({ latitude: 12.97, longitude: 77.59 });
    await fillProfileForm(page);

    await page.getByRole('button', { name: 'Use current location' }).click();

    await expect(
      page.getByText('This is where you are now; confirm it is your birthplace.'),
    ).toBeVisible();
    await expect(getEditorField(page, 'Latitude')).toHaveValue('12.97');
    await expect(getSaveButton(page)).toBeDisabled();
    await page.getByRole('button', { name: 'Confirm birthplace' }).click();
    await getSaveButton(page).click();
    await expect(page).toHaveURL('/');
  });

  test('the echo states the historical offset and why it is unusual', async ({ page }) => {
    for (const [birth, expectedText] of [
      [{}, 'Friday 15 June 1990, 6:30 in the morning, UTC+05:30 · 28°37′N 77°13′E'],
      [{ date: '1943-06-15' }, 'UTC+06:30 (war time)'],
      [{ date: '1935-01-15', latitude: 52.37, longitude: 4.89 }, 'UTC+00:19:32'],
    ]) {
      await fillProfileForm(page, birth);
      await expect(page.getByText(expectedText)).toBeVisible();
    }
  });

  test('near a border, the most likely zone gives the historical offset', async ({ page }) => {
    for (const [birth, expectedOffset] of [
      [{ date: '1880-06-01', latitude: '48°N', longitude: '10°E' }, 'UTC+00:40 (local mean time)'],
      [{ date: '1960-07-01', latitude: 59.91, longitude: 10.75 }, 'UTC+02:00 (daylight saving)'],
    ]) {
      await fillProfileForm(page, birth);
      await page.getByRole('radio', { name: 'most likely' }).click();
      await expect(page.getByText(`in the morning, ${expectedOffset}`)).toBeVisible();
    }
  });

  test('a time that came twice is saved only with a chosen offset', async ({ page }) => {
    await fillProfileForm(page, { ...PARIS, date: '2021-10-31' });
    await expect(page.getByText(/02:30 came twice/)).toBeVisible();
    await getSaveButton(page).click();
    await expect(page.getByText('Choose an offset to continue.')).toBeInViewport();

    await page.getByRole('radio', { name: /The second time/ }).click();

    await expect(page.getByText(/2:30 in the morning, UTC\+01:00/)).toBeVisible();
    await getSaveButton(page).click();
    await expect(page).toHaveURL('/');
  });

  test('the offset chosen for a skipped time is questioned when the date changes', async ({
    page,
  }) => {
    await fillProfileForm(page, { ...PARIS, date: '2021-03-28' });
    await expect(page.getByText(/02:30 never came/)).toBeVisible();
    await page.getByRole('radio', { name: /not yet put forward/ }).click();

    await getEditorField(page, 'Day').fill('29');
    await page.getByRole('radio', { name: /Follow the time zone/ }).click();

    await expect(page.getByText(/morning, UTC\+02:00 \(daylight saving\)/)).toBeVisible();
  });

  test('the zone list overrides the zone of the coordinates', async ({ page }) => {
    await fillProfileForm(page);
    await page.getByRole('button', { name: 'Choose from the zone list' }).click();
    await getEditorField(page, 'Search by city or country').fill('nepal');

    await page.getByRole('radio', { name: /Asia\/Kathmandu/ }).click();

    await expect(page.getByText(/morning, UTC\+05:45/)).toBeVisible();
  });

  test('a search result fills in the coordinates and the zone', async ({ page }) => {
    await getEditorField(page, 'Search for a place').fill('Bombay');

    await page.getByRole('button', { name: /^Mumbai, Maharashtra/ }).click();
    await page.getByRole('button', { name: 'Coordinates and time zone' }).click();

    await expect(getEditorField(page, 'Latitude')).toHaveValue(/^19\.07/);
    await expect(getEditorField(page, 'Time zone')).toHaveValue('Asia/Kolkata');
  });

  test('offline, search needs a connection and manual entry still works', async ({
    page,
    context,
  }) => {
    await expect(getSaveButton(page)).toBeVisible();
    await context.setOffline(true);
    await expect(getEditorField(page, 'Latitude')).toBeVisible();

    await getEditorField(page, 'Search for a place').fill('Delhi');
    await fillProfileForm(page);

    await expect(page.getByText('Needs a connection')).toBeVisible();
    await getSaveButton(page).click();
    await expect(page).toHaveURL('/');
  });
});

test.describe('on a small phone', () => {
  test.use({ timezoneId: 'UTC', viewport: { width: 320, height: 568 } });

  test('an invalid value gets a message in view, and nothing else is lost', async ({ page }) => {
    await page.clock.setSystemTime('2027-01-12T09:00:00Z');
    await page.goto('/profile/new');

    for (const [birth, expectedMessage] of [
      [{ date: '2027-01-13', certainty: 'unknown' }, /in the future/],
      [{ date: '1799-12-31' }, /1 January 1800/],
      [{ date: '1990-02-30' }, /only 28 days/],
      [{ latitude: 91 }, /−90 to 90/],
      [{ certainty: 'approximate', toleranceMinutes: 4 }, /5 to 180/],
      [{ name: '   ' }, /Enter a name/],
    ]) {
      await fillProfileForm(page, birth);
      await getSaveButton(page).click();

      await expect(page.getByRole('main').getByRole('alert')).toHaveText(expectedMessage);
      await expect(page.getByRole('main').getByRole('alert')).toBeInViewport();
      await expect(getEditorField(page, 'Longitude')).toHaveValue('77.21');
    }
  });
});

test('the month list has the card’s colour in the dark theme', async ({ page }) => {
  await page.emulateMedia({ colorScheme: 'dark' });
  await page.goto('/profile/new');

  await expect(page.getByRole('option', { name: 'June' })).toHaveCSS(
    'background-color',
    'rgb(11, 61, 64)',
  );
});
