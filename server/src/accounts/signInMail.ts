import type { Language } from '@beehive/core/languages';
import { SIGN_IN_CODE_MINUTES } from '@beehive/core/limits';
import { fill, textsFor } from '@beehive/core/messages/texts';

import { composeMail } from '../mail/compose';
import type { Mail } from '../mail/mailer';

export function signInMail(to: string, code: string, language: Language): Mail {
  const texts = textsFor(language).signIn;
  return composeMail({
    to,
    language,
    subject: texts.subject,
    heading: fill(texts.code, { code }),
    paragraphs: [fill(texts.validity, { minutes: SIGN_IN_CODE_MINUTES })],
    footer: texts.notYou,
  });
}
