import * as v from 'valibot';

import { createTextSchema, emailSchema, timestampSchema, uuidSchema } from './formats';

export const MIN_PASSWORD_LENGTH = 10;
export const MAX_PASSWORD_LENGTH = 128;
const MAX_EMAIL_LENGTH = 254;
export const CODE_LENGTH = 6;
export const CODE_LIFETIME_MINUTES = 10;
/** The word that a user types to confirm the deletion of an account. */
export const DELETE_CONFIRMATION = 'DELETE';

const typedEmailSchema = v.pipe(
  v.string(),
  v.trim(),
  v.toLowerCase(),
  v.maxLength(MAX_EMAIL_LENGTH),
  emailSchema,
);
export const passwordSchema = v.pipe(
  createTextSchema(MAX_PASSWORD_LENGTH),
  v.minCodePoints(MIN_PASSWORD_LENGTH),
  v.metadata({ minLength: MIN_PASSWORD_LENGTH }),
);
export const codeSchema = v.pipe(v.string(), v.trim(), v.length(CODE_LENGTH), v.digits());

/** A password that is being checked, not chosen: a short one is wrong, not malformed. */
const enteredPassword = v.pipe(createTextSchema(MAX_PASSWORD_LENGTH), v.nonEmpty());

/** The code of the language in which to write the mail. The server falls back to English. */
const mailLanguage = v.optional(createTextSchema(35));

export const attemptSchema = v.object({ attemptId: uuidSchema });
export type Attempt = v.InferOutput<typeof attemptSchema>;

export const resendRequestSchema = v.object({ ...attemptSchema.entries, language: mailLanguage });
export type ResendRequest = v.InferOutput<typeof resendRequestSchema>;

export const signUpRequestSchema = v.object({
  email: typedEmailSchema,
  password: passwordSchema,
  language: mailLanguage,
});
export type SignUpRequest = v.InferOutput<typeof signUpRequestSchema>;

export const verifyRequestSchema = v.object({ ...attemptSchema.entries, code: codeSchema });
export type VerifyRequest = v.InferOutput<typeof verifyRequestSchema>;

export const signInRequestSchema = v.object({ email: typedEmailSchema, password: enteredPassword });
export type SignInRequest = v.InferOutput<typeof signInRequestSchema>;

export const resetRequestSchema = v.object({ email: typedEmailSchema, language: mailLanguage });
export type ResetRequest = v.InferOutput<typeof resetRequestSchema>;

export const confirmResetRequestSchema = v.object({
  ...verifyRequestSchema.entries,
  password: passwordSchema,
});
export type ConfirmResetRequest = v.InferOutput<typeof confirmResetRequestSchema>;

export const changePasswordRequestSchema = v.object({
  currentPassword: enteredPassword,
  newPassword: passwordSchema,
});
export type ChangePasswordRequest = v.InferOutput<typeof changePasswordRequestSchema>;

export const deleteAccountRequestSchema = v.object({
  confirmation: v.literal(DELETE_CONFIRMATION),
});
export type DeleteAccountRequest = v.InferOutput<typeof deleteAccountRequestSchema>;

export const userSchema = v.object({
  uid: v.string(),
  email: v.string(),
  createdAt: timestampSchema,
});
export type User = v.InferOutput<typeof userSchema>;

export const sessionSchema = v.object({ token: v.string(), user: userSchema });
export type Session = v.InferOutput<typeof sessionSchema>;
