const GMAIL_DOMAINS = ['gmail.com', 'googlemail.com'];

/** The throttle key of a mailbox. Mail servers ignore a `+tag`, and Gmail also ignores dots. */
export function getMailboxKey(email: string): string {
  const [localPart, domain] = email.split('@');
  const [userName] = localPart.split('+');
  if (GMAIL_DOMAINS.includes(domain)) return `${userName.replaceAll('.', '')}@gmail.com`;
  return `${userName}@${domain}`;
}
