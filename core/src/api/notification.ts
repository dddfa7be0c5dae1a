import { z } from 'zod';

import { SECOND_MS } from '../time';
import { instantSchema, textLine } from './fields';
import { PREF_TYPES } from './prefs';

/** A browser cannot set headers on a socket, so it offers this subprotocol and then its token as a second one. */
export const PUSH_PROTOCOL = 'beehive.v1';
/** The socket is never quiet for longer than this. */
export const PUSH_HEARTBEAT_MS = 25 * SECOND_MS;
export const PUSH_CLOSE_SIGNED_OUT = 4401;

export const cursorSchema = z.object({ cursor: z.number() });

/** Its `cursor` is its own place in the stream. */
const pushSchema = cursorSchema.extend({
  id: z.uuid(),
  type: z.enum([...PREF_TYPES, 'test']),
  scaleId: z.uuid().nullable(),
  title: z.string(),
  body: z.string(),
  createdAt: instantSchema,
});

/** `more` says that the page was full, so another follows. */
export const pushPageSchema = cursorSchema.extend({ items: z.array(pushSchema), more: z.boolean() });

const notACursor = 'must be the cursor of an earlier reply';
export const afterSchema = z.object({
  after: z.coerce.number(notACursor).int(notACursor).min(0, notACursor).default(0),
});

export const deviceSchema = z.object({ pushToken: textLine(500), platform: textLine(20) });

export const newsSchema = z.object({
  title: textLine(120),
  body: z
    .string('must be text')
    // eslint-disable-next-line no-control-regex
    .overwrite((text) => text.replace(/[\u0000-\u0008\u000b-\u001f\u007f-\u009f]/g, '').trim())
    .min(1, 'must not be empty')
    .max(4000, 'must have at most 4000 characters'),
});

export type Push = z.infer<typeof pushSchema>;
export type PushType = Push['type'];
export type PushPage = z.infer<typeof pushPageSchema>;
export type News = z.infer<typeof newsSchema>;
