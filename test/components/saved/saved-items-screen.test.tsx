import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { TAB_ROLE } from '@/components/ui/tab-roles';
import { buildSavedItem } from '@/test/support/records';
import { renderApp } from '@/test/support/render-app';

const saved = [
  buildSavedItem({ title: 'Career' }),
  buildSavedItem({ title: 'A reply', sourceType: 'ai' }),
];

test('the AI filter hides items from other sources', async () => {
  await renderApp('/saved', { records: { saved } });
  await screen.findByText('Career');

  fireEvent.press(screen.getByRole(TAB_ROLE, { name: 'AI' }));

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

test('a deleted item leaves the list before the list is read again', async () => {
  const { store } = await renderApp('/saved', { records: { saved } });
  const deleteButton = await screen.findByRole('button', { name: 'Delete Career' });
  jest.spyOn(store, 'read').mockReturnValue(new Promise(() => {}));

  fireEvent.press(deleteButton);

  await waitFor(() => expect(screen.queryByText('Career')).not.toBeOnTheScreen());
});

test('Undo shows the item before the list is read again', async () => {
  const { store } = await renderApp('/saved', { records: { saved } });
  fireEvent.press(await screen.findByRole('button', { name: 'Delete Career' }));
  await waitFor(() => expect(screen.queryByText('Career')).not.toBeOnTheScreen());
  jest.spyOn(store, 'read').mockReturnValue(new Promise(() => {}));

  fireEvent.press(screen.getByRole('button', { name: 'Undo' }));

  expect(await screen.findByText('Career')).toBeVisible();
});

test('Undo restores an item after a double tap on Delete', async () => {
  await renderApp('/saved', { records: { saved: [saved[0]] } });
  const deleteButton = await screen.findByRole('button', { name: 'Delete Career' });
  fireEvent.press(deleteButton);
  fireEvent.press(deleteButton);
  await screen.findByText('Nothing saved here yet');

  fireEvent.press(screen.getByRole('button', { name: 'Undo' }));

  expect(await screen.findByText('Career')).toBeVisible();
});

test('Undo restores every item deleted while its toast was visible', async () => {
  await renderApp('/saved', { records: { saved } });
  fireEvent.press(await screen.findByRole('button', { name: 'Delete Career' }));
  fireEvent.press(screen.getByRole('button', { name: 'Delete A reply' }));
  await screen.findByText('Nothing saved here yet');

  fireEvent.press(screen.getByRole('button', { name: 'Undo' }));

  expect(await screen.findByText('Career')).toBeVisible();
  expect(screen.getByText('A reply')).toBeVisible();
});

test('a failed deletion is reported', async () => {
  const { store } = await renderApp('/saved', { records: { saved } });
  const deleteButton = await screen.findByRole('button', { name: 'Delete Career' });
  jest.spyOn(store, 'write').mockRejectedValue(new Error('SQLITE_FULL'));

  fireEvent.press(deleteButton);

  expect(await screen.findByText(/could not be saved/)).toBeVisible();
});

test('a long reply shows its end only after Show all', async () => {
  const text = `${'The Moon reflects. '.repeat(100)}The end.`;
  await renderApp('/saved', { records: { saved: [buildSavedItem({ sourceType: 'ai', text })] } });
  const showAllButton = await screen.findByRole('button', { name: 'Show all' });
  expect(screen.queryByText(/The end/)).toBeNull();

  fireEvent.press(showAllButton);

  expect(screen.getByText(text)).toBeVisible();
});
