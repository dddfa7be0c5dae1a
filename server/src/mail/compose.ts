import type { Language } from '@beehive/core/languages';

import type { Mail } from './mailer';

export interface Letter extends Pick<Mail, 'id' | 'to' | 'subject'> {
  language: Language;
  heading: string;
  paragraphs: string[];
  footer: string;
}

function asHtml(text: string): string {
  return text.replace(/[&<>"]/g, (mark) => `&#${mark.charCodeAt(0)};`).replaceAll('\n', '<br>');
}

/** The same words as plain text and as HTML. */
export function composeMail({ language, heading, paragraphs, footer, ...envelope }: Letter): Mail {
  return {
    ...envelope,
    text: [heading, ...paragraphs, footer].join('\n\n'),
    html: `<!doctype html>
<html lang="${language}">
<meta name="viewport" content="width=device-width">
<body style="max-width:560px;margin:auto;padding:16px;font:18px/1.4 Roboto,Arial,sans-serif">
<h1 style="margin:0;padding:12px 16px;border-radius:6px;font-size:22px;background:#F8B132;color:black">${asHtml(heading)}</h1>
${paragraphs.map((paragraph) => `<p>${asHtml(paragraph)}</p>`).join('\n')}
<p style="padding-top:16px;border-top:1px solid #D0D0D0;font-size:15px">${asHtml(footer)}</p>
</body>
</html>`,
  };
}
