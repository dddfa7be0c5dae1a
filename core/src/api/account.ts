import { z } from 'zod';

import { LANGUAGES } from '../languages';

export const emailSchema = z
  .string('must be an e-mail address')
  .trim()
  .toLowerCase()
  .max(254, { error: 'must have at most 254 characters', abort: true })
  .regex(z.regexes.html5Email, 'must be an e-mail address');

export const signInCodeSchema = z
  .string('must be text of 6 digits')
  .overwrite((code) => code.replace(/[\s-]/g, ''))
  .regex(/^\d{6}$/, 'must have 6 digits');

const languageSchema = z.enum(LANGUAGES, `must be one of ${LANGUAGES.join(', ')}`);

/** `language` is that of the mail with the code, and of the account if this sign-in creates it. */
export const codeRequestSchema = z.object({ email: emailSchema, language: languageSchema.optional() });
export const verifySchema = codeRequestSchema.extend({ code: signInCodeSchema });
export const sessionSchema = z.object({ token: z.string(), userId: z.uuid() });

export const accountSchema = z.object({ id: z.uuid(), email: z.string(), language: languageSchema });
export const accountChangeSchema = z.object({ language: languageSchema });

export type Session = z.infer<typeof sessionSchema>;
export type Account = z.infer<typeof accountSchema>;
