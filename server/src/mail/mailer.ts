import { randomUUID } from 'node:crypto';
import { mkdir, rename, writeFile } from 'node:fs/promises';
import path from 'node:path';

import type { FastifyBaseLogger } from 'fastify';
import nodemailer from 'nodemailer';

import type { Settings } from '../settings';

export interface Mail {
  to: string;
  subject: string;
  text: string;
  html?: string;
}

export interface Mailer {
  /** Resolves once the mail server, or the disk, has taken the message. */
  send(mail: Mail): Promise<void>;
}

export function createMailer({ smtpUrl, mailDir, mailFrom: from }: Settings, log: FastifyBaseLogger): Mailer {
  if (smtpUrl) {
    const smtp = nodemailer.createTransport(smtpUrl, { from });
    return { send: async (mail) => void (await smtp.sendMail(mail)) };
  }
  const composer = nodemailer.createTransport({ streamTransport: true, buffer: true }, { from });
  return {
    async send(mail) {
      const { message } = await composer.sendMail(mail);
      const file = path.join(mailDir, `${Date.now()}-${randomUUID().slice(0, 8)}.eml`);
      await mkdir(mailDir, { recursive: true, mode: 0o700 });
      // Renamed into place, so that whoever watches the folder never reads half a message.
      await writeFile(`${file}.part`, message as Buffer, { mode: 0o600 });
      await rename(`${file}.part`, file);
      log.info(`No SMTP_URL is set, so a mail was written to ${file}`);
    },
  };
}
