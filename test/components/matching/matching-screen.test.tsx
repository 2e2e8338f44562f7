import { fireEvent, screen, waitFor, within } from '@testing-library/react-native';

import { TAB_ROLE } from '@/components/ui/tab-roles';
import { buildProfile } from '@/test/support/records';
import { renderApp } from '@/test/support/render-app';

/** Asha's Moon is in Shatabhisha. Dev's is in Swati until 18:33, and Kiran's is in Vishakha. */
const ASHA = buildProfile();
const DEV = buildProfile({ name: 'Dev', birthDate: '2000-01-01', birthTime: '18:30' });
const KIRAN = buildProfile({ name: 'Kiran', birthDate: '2000-01-01', birthTime: '20:00' });

async function pressByRole(role, name) {
  fireEvent.press(await screen.findByRole(role, { name }));
}

function renderMatch(devOverrides, services) {
  const records = { profile: [ASHA, { ...DEV, ...devOverrides }, KIRAN] };
  return renderApp(`/matching?bride=${ASHA.id}&groom=${DEV.id}`, { records, services });
}

test('exact times give one total, which an exception leaves unchanged', async () => {
  await renderMatch();

  // 1 + 2 + 3 + 0 + 5 + 1 + 0 + 8
  expect(await screen.findByText('20 of 36 points')).toBeVisible();
  expect(screen.getByRole('button', { name: /Bhakoot/ })).toHaveTextContent(
    /0 of 7.*rulers are friends/,
  );
});

test('an uncertain Moon gives each total with its hours', async () => {
  await renderMatch({ timeCertainty: 'approximate', timeToleranceMin: 60 });

  // Vishakha adds 1 for Yoni and 5 for Gana.
  expect(await screen.findByText('20 or 26 of 36 points')).toBeVisible();
  expect(screen.getByText('Dev: from 18:34')).toBeVisible();
});

test('choosing the other role’s profile swaps the roles', async () => {
  await renderMatch();
  await screen.findByText('20 of 36 points');

  await pressByRole('button', /Bride’s role/);
  await pressByRole('radio', /Dev/);

  // A Rakshasa groom and a Deva bride lose the Gana point.
  expect(await screen.findByText('19 of 36 points')).toBeVisible();
});

test('a koota opens to its working', async () => {
  await renderMatch();

  await pressByRole('button', /Bhakoot/);

  expect(
    await screen.findByText('Aquarius and Libra are 5th and 9th from each other.'),
  ).toBeVisible();
});

test('a porutham opens to its working', async () => {
  await renderMatch();

  await pressByRole(TAB_ROLE, 'Poruthams');
  await pressByRole('button', /Dina/);

  expect(screen.getByText('Shatabhisha to Swati counts 19.')).toBeVisible();
});

test('a row of the comparison opens its match', async () => {
  await renderMatch();
  await pressByRole(TAB_ROLE, 'Compare');
  await pressByRole('button', 'Choose profiles');
  await pressByRole('checkbox', /Dev/);
  await pressByRole('checkbox', /Kiran/);
  await pressByRole('button', 'Done');

  await pressByRole('button', 'Vishakha');

  expect(await screen.findByText('26 of 36 points')).toBeVisible();
});

test('the picture has the totals, but not the hours that would reveal a birth time', async () => {
  await renderMatch({ timeCertainty: 'unknown', birthTime: null });

  await pressByRole('button', /picture/);

  const picture = within(await screen.findByTestId('picture'));
  expect(picture.getByText('20 or 26 of 36 points')).toBeVisible();
  expect(picture.queryByText(/18:3/)).toBeNull();
});

test('Export PDF shares the match', async () => {
  const sharePdf = jest.fn();
  await renderMatch({}, { pdfExporter: { sharePdf } });

  await pressByRole('button', 'Export PDF');
  await pressByRole('button', 'Share PDF');

  await waitFor(() =>
    expect(sharePdf.mock.lastCall?.[0].fileName).toBe('Matching-Asha-and-Dev.pdf'),
  );
});

test('asks for a second profile when there is one', async () => {
  await renderApp('/matching', { records: { profile: [ASHA] } });

  expect(await screen.findByText('Matching needs two profiles')).toBeVisible();
});
