import { getMailboxKey } from '@/server/mail/mailbox-key';

test.each([
  ['asha+1@example.com', 'asha@example.com'],
  ['asha.rao@example.com', 'asha.rao@example.com'],
  ['a.sha+x@gmail.com', 'asha@gmail.com'],
  ['asha@googlemail.com', 'asha@gmail.com'],
])('the mailbox key of %s is %s', (email, expected) => {
  expect(getMailboxKey(email)).toBe(expected);
});
