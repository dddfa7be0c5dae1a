import { fill, textsFor } from '@beehive/core/messages/texts';
import { DAY_MS, MINUTE_MS, SECOND_MS } from '@beehive/core/time';

import { isoTime } from '../clock';
import type { Context } from '../feature';
import { composeMail } from '../mail/compose';
import { type Mail, MailError } from '../mail/mailer';
import { claimMessages, type Message, removeMessages, wordMessage } from './claim';

const SHORTEST_WAIT_MS = 10 * SECOND_MS;
const LONGEST_WAIT_MS = 15 * MINUTE_MS;
export const GIVE_UP_AFTER_MS = 3 * DAY_MS;

function mailOf(message: Message): Mail {
  const { id, email, language, alert, news } = message;
  const texts = textsFor(language).mail;
  const { title, body } = wordMessage(message);
  const letter = { id, to: email, language, subject: title, heading: title, paragraphs: [body] };
  if (news) {
    return composeMail({
      ...letter,
      footer: fill(texts.switchOffNews, { title: textsFor(language).title.news }),
    });
  }
  if (!alert) return composeMail({ ...letter, footer: texts.askedFor });
  // A mail that was held up must not send anyone out to a hive that is fine again.
  const cameBack = alert.isResolved && 'lossKg' in alert.payload;
  return composeMail({
    ...letter,
    subject: fill(texts.subject, { title, scale: alert.scaleName }),
    paragraphs: cameBack ? [body, texts.weightCameBack] : [body],
    footer: fill(texts.switchOff, { title }),
  });
}

/**
 * Waits a quarter of the message's age. Even a refusal that claims to be final is tried again, ever more rarely,
 * as a mail server with a wrong setting gives those too.
 */
async function postpone(
  { database, clock, log }: Context,
  message: Message,
  error: MailError,
): Promise<void> {
  const ageMs = clock.now() - Date.parse(message.createdAt);
  if (ageMs >= GIVE_UP_AFTER_MS) {
    log.error(`Gave up on a ${message.type} mail: ${error.message}`);
    return removeMessages(database.db, [message]);
  }
  log.warn(`A ${message.type} mail will be tried again: ${error.message}`);
  const waitMs = Math.max(SHORTEST_WAIT_MS, Math.min(ageMs / 4, error.isFinal ? Infinity : LONGEST_WAIT_MS));
  await database.db
    .updateTable('outbox')
    .set({ dueAt: isoTime(clock.now() + waitMs) })
    .where('id', '=', message.id)
    .execute();
}

/** Sends the most urgent mail that is due. No connection to the database is held while the mail server talks. */
export async function sendNextMail(context: Context): Promise<boolean> {
  const { database, clock, mailer } = context;
  const [message] = await claimMessages(database.db, 'email', 1, clock.now());
  if (!message) return false;
  try {
    if (message.isWelcome) await mailer.send(mailOf(message));
  } catch (error) {
    if (!(error instanceof MailError)) throw error;
    await postpone(context, message, error);
    // With the mail server down, the rest would fail too, so they wait for the next turn.
    return error.isAboutMessage;
  }
  await removeMessages(database.db, [message]);
  return true;
}
