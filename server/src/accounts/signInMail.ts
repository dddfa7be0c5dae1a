import type { Language } from '@beehive/core/languages';
import { SIGN_IN_CODE_MINUTES } from '@beehive/core/limits';

import type { Mail } from '../mail/mailer';

export function signInMail(to: string, code: string, _language: Language): Mail {
  return {
    to,
    subject: 'Your Beehive Scale sign-in code',
    text: `Your code is ${code}\n\nIt works once, for ${SIGN_IN_CODE_MINUTES} minutes.`,
  };
}
