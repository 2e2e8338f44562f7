import { z } from 'zod';

import { DELETE_CONFIRMATION } from './delete-confirmation';

export const MIN_PASSWORD_LENGTH = 10;
export const MAX_PASSWORD_LENGTH = 128;
const MAX_EMAIL_LENGTH = 254;
export const CODE_LENGTH = 6;
export const CODE_LIFETIME_MINUTES = 10;

const emailSchema = z.string().trim().toLowerCase().max(MAX_EMAIL_LENGTH).pipe(z.email());
export const passwordSchema = z.string().min(MIN_PASSWORD_LENGTH).max(MAX_PASSWORD_LENGTH);
export const codeSchema = z.string().trim().length(CODE_LENGTH).regex(/^\d+$/);

/** A password that is being checked, not chosen: a short one is wrong, not malformed. */
const enteredPassword = z.string().min(1).max(MAX_PASSWORD_LENGTH);

/** The code of the language in which to write the mail. The server falls back to English. */
const mailLanguage = z.string().max(35).optional();

export const attemptSchema = z.object({ attemptId: z.uuid() });
export type Attempt = z.infer<typeof attemptSchema>;

export const resendRequestSchema = attemptSchema.extend({ language: mailLanguage });
export type ResendRequest = z.infer<typeof resendRequestSchema>;

export const signUpRequestSchema = z.object({
  email: emailSchema,
  password: passwordSchema,
  language: mailLanguage,
});
export type SignUpRequest = z.infer<typeof signUpRequestSchema>;

export const verifyRequestSchema = attemptSchema.extend({ code: codeSchema });
export type VerifyRequest = z.infer<typeof verifyRequestSchema>;

export const signInRequestSchema = z.object({ email: emailSchema, password: enteredPassword });
export type SignInRequest = z.infer<typeof signInRequestSchema>;

export const resetRequestSchema = z.object({ email: emailSchema, language: mailLanguage });
export type ResetRequest = z.infer<typeof resetRequestSchema>;

export const confirmResetRequestSchema = verifyRequestSchema.extend({ password: passwordSchema });
export type ConfirmResetRequest = z.infer<typeof confirmResetRequestSchema>;

export const changePasswordRequestSchema = z.object({
  currentPassword: enteredPassword,
  newPassword: passwordSchema,
});
export type ChangePasswordRequest = z.infer<typeof changePasswordRequestSchema>;

export const deleteAccountRequestSchema = z.object({
  confirmation: z.literal(DELETE_CONFIRMATION),
});
export type DeleteAccountRequest = z.infer<typeof deleteAccountRequestSchema>;

export const userSchema = z.object({
  uid: z.string(),
  email: z.string(),
  createdAt: z.iso.datetime(),
});
export type User = z.infer<typeof userSchema>;

export const sessionSchema = z.object({ token: z.string(), user: userSchema });
export type Session = z.infer<typeof sessionSchema>;
