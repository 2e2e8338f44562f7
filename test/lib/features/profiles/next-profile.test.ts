import { findNextProfileId } from '@/lib/features/profiles/next-profile';

const PROFILES = [{ id: 'me', isMe: true }, { id: 'asha' }, { id: 'dev' }];

test('"Me" replaces a deleted profile', () => {
  expect(findNextProfileId(PROFILES, 'asha')).toBe('me');
});

test('the next profile replaces a deleted "Me"', () => {
  expect(findNextProfileId(PROFILES, 'me')).toBe('asha');
});
