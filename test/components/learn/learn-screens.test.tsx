import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { Stack } from 'expo-router';
import { renderRouter } from 'expo-router/testing-library';
import { useState } from 'react';

import { GlossaryTerm } from '@/components/glossary/GlossaryTerm';
import { Sheet } from '@/components/ui/Sheet';
import { TAB_ROLE } from '@/components/ui/tab-roles';
import { updateSettings } from '@/lib/platform/settings/settings-store';
import { selectAllContents } from '@/test/support/data-transfer';
import { finishModalDismissal } from '@/test/support/modals';
import { renderApp } from '@/test/support/render-app';

async function pressButton(name) {
  fireEvent.press(await screen.findByRole('button', { name }));
}

describe('the Learn list', () => {
  test('a category lists its articles', async () => {
    await renderApp('/learn');

    fireEvent.press(await screen.findByRole('radio', { name: 'Planets' }));

    expect(await screen.findByText('Time, duty and patience')).toBeVisible();
  });

  test('the category is kept after a visit to another tab', async () => {
    await renderApp('/learn?category=planets');

    fireEvent.press(await screen.findByRole(TAB_ROLE, { name: 'Chart' }));
    fireEvent.press(await screen.findByRole(TAB_ROLE, { name: 'Learn' }));

    expect(await screen.findByRole('radio', { name: 'Planets' })).toBeChecked();
  });

  test('a search with more matches than it lists says so', async () => {
    await renderApp('/learn');

    fireEvent.changeText(await screen.findByLabelText('Search Learn'), 's');

    expect(await screen.findByText(/^The best 36 of \d+ results$/)).toBeVisible();
  });

  test('a search result opens its article', async () => {
    await renderApp('/learn');

    fireEvent.changeText(await screen.findByLabelText('Search Learn'), 'वृश्चिक');
    await pressButton(/Scorpio/);

    expect(await screen.findByRole('heading', { name: 'Still water' })).toBeVisible();
  });

  test('search results follow a change of the name style', async () => {
    await renderApp('/learn');
    fireEvent.changeText(await screen.findByLabelText('Search Learn'), 'वृश्चिक');
    await screen.findByText('Scorpio');

    await act(() => updateSettings({ nameStyle: 'sanskrit' }));

    expect(await screen.findByText('Vrishchika')).toBeVisible();
  });

  test('a search without matches leads back to the categories', async () => {
    await renderApp('/learn');

    fireEvent.changeText(await screen.findByLabelText('Search Learn'), 'zzzz');
    await pressButton('Browse instead');

    expect(await screen.findByText('What is Jyotisha?')).toBeVisible();
  });
});

describe('an article', () => {
  test('leads to the list of its category', async () => {
    await renderApp('/learn/mars');

    await pressButton('More in Planets');

    expect(await screen.findByRole('radio', { name: 'Planets' })).toBeChecked();
  });

  test('leads to the list of its category when a search found it', async () => {
    await renderApp('/learn?category=signs');
    fireEvent.changeText(await screen.findByLabelText('Search Learn'), 'वृश्चिक');
    await pressButton(/Scorpio/);

    await pressButton('More in Signs');

    expect(await screen.findByRole('radio', { name: 'Signs' })).toBeChecked();
  });

  test('is saved with its path', async () => {
    const { store } = await renderApp('/learn/mars');

    await pressButton('Save Mars');
    await screen.findByText('Saved');

    expect((await selectAllContents(store)).saved).toMatchObject([{ refId: '/learn/mars' }]);
  });

  test('is labelled Editorial', async () => {
    await renderApp('/learn/rohini');

    expect(await screen.findByText('Editorial')).toBeVisible();
  });

  test('shows its facts in the chosen name style', async () => {
    await renderApp('/learn/rohini', { settings: { nameStyle: 'sanskrit' } });

    expect(await screen.findByText('Vrishabha 10°00′')).toBeVisible();
  });

  test('leads to the next article', async () => {
    await renderApp('/learn/aries');

    await pressButton('Next: Taurus');

    expect(await screen.findByRole('heading', { name: 'Taurus' })).toBeVisible();
  });

  test.each([
    ['reading-the-diamond', /^10th house, Taurus: Sun.*Mercury/],
    ['south-indian-chart', /^1st house, Leo/],
    ['sidereal-and-western', /^Two zodiacs/],
    ['why-birth-time-matters', /^An example morning/],
  ])('%s has a diagram with an accessible name', async (id, label) => {
    await renderApp(`/learn/${id}`);

    expect(await screen.findByLabelText(label)).toBeVisible();
  });

  test('with an unknown id is reported as missing', async () => {
    await renderApp('/learn/pluto');

    expect(await screen.findByText('This page does not exist')).toBeVisible();
  });
});

describe('a term', () => {
  test('opens its definition', async () => {
    await renderApp('/learn/aries');

    await pressButton('Exalted here');

    expect(await screen.findByText(/like an honoured guest/)).toBeVisible();
  });

  test('leads from its definition to its article', async () => {
    await renderApp('/learn/aries');

    await pressButton('Exalted here');
    await pressButton('Read more in Learn');

    expect(await screen.findByRole('heading', { name: 'A planet’s condition' })).toBeVisible();
  });

  test('inside a sheet closes that sheet when its article opens', async () => {
    function PlanetSheet() {
      const [isOpen, setIsOpen] = useState(true);
      return (
        isOpen && (
          <Sheet title="Mars" onClose={() => setIsOpen(false)}>
            <GlossaryTerm term="pada" />
          </Sheet>
        )
      );
    }
    renderRouter({
      _layout: () => <Stack />,
      index: () => (
        <QueryClientProvider client={new QueryClient()}>
          <PlanetSheet />
        </QueryClientProvider>
      ),
      'learn/[id]': () => null,
    });

    await pressButton('Pada');
    await pressButton('Read more in Learn');
    finishModalDismissal();
    finishModalDismissal();

    expect(screen.queryByText('Mars', { includeHiddenElements: true })).toBeNull();
  });

  test('is found in the glossary by its Sanskrit name', async () => {
    await renderApp('/glossary');

    fireEvent.changeText(await screen.findByLabelText('Search the glossary'), 'vakri');

    expect(await screen.findByText('Retrograde')).toBeVisible();
  });
});
