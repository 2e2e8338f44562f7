import { deriveTitle } from '@/lib/features/chat/conversation-title';

test('a title is one line', () => {
  expect(deriveTitle('What is\n\na dasha?')).toBe('What is a dasha?');
});

test('a long title is cut after a whole emoji', () => {
  expect(deriveTitle(`${'a'.repeat(59)}🌙🌙`)).toBe(`${'a'.repeat(59)}🌙…`);
});
