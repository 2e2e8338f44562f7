import { EventEmitter, once } from 'node:events';

import { startMailCatcher } from '@/dev/mail-catcher';

const MAIL_TIMEOUT_MS = 15_000;

export function extractCode(mail) {
  return mail?.text.match(/\b\d{6}\b/)?.[0];
}

export async function startTestMailbox() {
  const events = new EventEmitter();
  const unreadMails = [];
  const catcher = await startMailCatcher((mail) => {
    unreadMails.push(mail);
    events.emit('mail', mail);
  });

  /** Removes and returns the oldest unread mail to `recipient`. */
  async function waitForMail(recipient) {
    const signal = AbortSignal.timeout(MAIL_TIMEOUT_MS);
    const isForRecipient = (mail) => mail.to === recipient;
    while (!unreadMails.some(isForRecipient)) await once(events, 'mail', { signal });
    return unreadMails.splice(unreadMails.findIndex(isForRecipient), 1)[0];
  }

  return {
    ...catcher,
    events,
    waitForMail,
    waitForCode: async (recipient) => extractCode(await waitForMail(recipient)),
  };
}
