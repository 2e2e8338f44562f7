import { fireEvent, screen } from '@testing-library/react-native';

import { buildSavedItem } from '@/test/support/records';
import { renderApp } from '@/test/support/render-app';

const saved = [
  buildSavedItem({ title: 'Career' }),
  buildSavedItem({ title: 'A reply', sourceType: 'ai' }),
];

test('the AI filter hides items from other sources', async () => {
  await renderApp('/saved', { records: { saved } });
  await screen.findByText('Career');

  fireEvent.press(screen.getByRole('tab', { name: 'AI' }));

  expect(await screen.findByText('A reply')).toBeVisible();
  expect(screen.queryByText('Career')).toBeNull();
});

test('Undo restores a deleted item', async () => {
  await renderApp('/saved', { records: { saved: [saved[0]] } });
  fireEvent.press(await screen.findByRole('button', { name: 'Delete Career' }));
  await screen.findByText('Nothing saved here yet');

  fireEvent.press(await screen.findByRole('button', { name: 'Undo' }));

  expect(await screen.findByText('Career')).toBeVisible();
});

test('a failed deletion is reported', async () => {
  const { store } = await renderApp('/saved', { records: { saved } });
  const deleteButton = await screen.findByRole('button', { name: 'Delete Career' });
  jest.spyOn(store, 'write').mockRejectedValue(new Error('SQLITE_FULL'));

  fireEvent.press(deleteButton);

  expect(await screen.findByText(/could not be saved/)).toBeVisible();
});
