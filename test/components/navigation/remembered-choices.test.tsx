import { fireEvent, screen } from 'expo-router/testing-library';

import { TAB_ROLE } from '@/components/ui/tab-roles';
import { pressButton } from '@/test/support/profile-editor';
import { buildProfile } from '@/test/support/records';
import { renderApp } from '@/test/support/render-app';

async function pressTab(name) {
  fireEvent.press(await screen.findByRole(TAB_ROLE, { name }));
}

function findSelectedTab(name) {
  return screen.findByRole(TAB_ROLE, { name, selected: true });
}

test('Chart keeps its section after a visit to another tab', async () => {
  await renderApp('/', { records: { profile: [buildProfile()] } });
  await pressTab('Dasha');

  await pressTab('Learn');
  await pressTab('Chart');

  expect(await findSelectedTab('Dasha')).toBeVisible();
});

test('a link takes precedence over the remembered section', async () => {
  await renderApp('/learn?category=signs', { settings: { learnSection: 'houses' } });

  expect(await screen.findByRole('radio', { name: 'Signs' })).toBeChecked();
});

test('Save opens the diagram instead of the remembered section', async () => {
  const profile = buildProfile();
  await renderApp(`/profile/${profile.id}`, {
    records: { profile: [profile] },
    settings: { chartSection: 'dasha' },
  });

  await pressButton('Save');

  expect(await findSelectedTab('Diagram')).toBeVisible();
});

test.each([
  ['Ashtakavarga', '/ashtakavarga'],
  ['Birth-time explorer', '/explorer'],
])('after Save the chart links back to %s, which opened the editor', async (name, path) => {
  const profile = buildProfile({ timeCertainty: 'unknown', birthTime: null });
  await renderApp(path, { records: { profile: [profile] } });
  await pressButton('Add a birth time');
  await pressButton('Save');

  await pressButton(`Back to ${name}`);

  expect(screen).toHavePathname(path);
});
