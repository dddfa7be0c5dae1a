import { z } from 'zod';

import { ALERT_TYPES, type AlertType } from './alert';

export const PREF_TYPES = [...ALERT_TYPES, 'news'] as const;

export type PrefType = (typeof PREF_TYPES)[number];

/** These cannot wait. They are sent first, and by e-mail too, since a push may not wake a closed app. */
export const URGENT_TYPES: readonly AlertType[] = ['sudden_loss', 'gradual_loss', 'moved', 'scale_silent'];

export function isUrgent(type: string): boolean {
  return URGENT_TYPES.some((urgent) => urgent === type);
}

const switchSchema = z.boolean('must be true or false');
const prefSchema = z.object({
  type: z.enum(PREF_TYPES, `must be one of ${PREF_TYPES.join(', ')}`),
  push: switchSchema,
  email: switchSchema,
});

export const prefsSchema = z.array(prefSchema);

/** A type or a channel that is left out stays as it is. */
export const prefsChangeSchema = z
  .array(prefSchema.partial({ push: true, email: true }), 'must be a list of {type, push, email}')
  .refine(
    (prefs) => new Set(prefs.map(({ type }) => type)).size === prefs.length,
    'must name each type once',
  );

export type Pref = z.infer<typeof prefSchema>;
export type PrefChange = z.infer<typeof prefsChangeSchema>[number];
export type Channel = 'push' | 'email';

export function defaultPref(type: PrefType): Pref {
  return { type, push: type !== 'news', email: isUrgent(type) };
}
