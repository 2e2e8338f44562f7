import { hash, verify } from '@node-rs/argon2';
import { dictionary } from '@zxcvbn-ts/language-common';

import { ApiError } from '../http/api-error';

// OWASP's minimum for argon2id, which is the library's default algorithm.
const ARGON2_OPTIONS = { memoryCost: 19_456, timeCost: 2, parallelism: 1 };

const COMMON_PASSWORDS = new Set(dictionary['passwords-common']);
// The dictionary leaves out repeats and sequences, which zxcvbn detects by pattern.
const REPEATED_UNIT = /^(.+?)\1+$/;
const MAX_TRIVIAL_UNIT_LENGTH = 5;
const SEQUENCES = ['01234567890123456789', '09876543210', 'abcdefghijklmnopqrstuvwxyz'];

function isCommonPassword(password: string): boolean {
  const unit = REPEATED_UNIT.exec(password)?.[1] ?? password;
  return (
    unit.length <= MAX_TRIVIAL_UNIT_LENGTH ||
    COMMON_PASSWORDS.has(unit) ||
    SEQUENCES.some((sequence) => sequence.includes(unit))
  );
}

/** Keyboards differ in how they encode the same accented or Devanagari text. */
function normalizePassword(password: string): string {
  return password.normalize('NFKC');
}

export async function hashNewPassword(password: string): Promise<string> {
  const normalized = normalizePassword(password);
  if (isCommonPassword(normalized.toLowerCase())) {
    throw new ApiError('common_password', 'The password is too common');
  }
  return hash(normalized, ARGON2_OPTIONS);
}

/** Takes as long without a `passwordHash` as with one, so timing reveals no account. */
export async function verifyPassword(
  passwordHash: string | undefined,
  password: string,
): Promise<boolean> {
  if (passwordHash) return verify(passwordHash, normalizePassword(password));
  await hash(password, ARGON2_OPTIONS);
  return false;
}
