import { readFileSync } from 'node:fs';

import { expect } from '@playwright/test';

import { extractCode } from '../../support/test-mailbox';

/** Every mail that the server has sent to `recipient`, oldest first. */
function listMails(recipient) {
  const lines = readFileSync(process.env.E2E_MAIL_FILE, 'utf8').split('\n').slice(0, -1);
  return lines.map((line) => JSON.parse(line)).filter((mail) => mail.to === recipient);
}

/** The code in the recipient's mail at `mailIndex`; pass 1 for a resent or reset code. */
export async function waitForCode(recipient, mailIndex = 0) {
  await expect.poll(() => listMails(recipient).length).toBeGreaterThan(mailIndex);
  return extractCode(listMails(recipient)[mailIndex]);
}
