import { z } from 'zod';

import { instantSchema } from './fields';

export const SHARE_VALID_DAYS = [7, 30] as const;
export const SHARE_CODE_LENGTH = 8;
/** Without 0, O, 1, I, L and U, which are misread when a code is copied by hand. */
export const SHARE_CODE_ALPHABET = '23456789ABCDEFGHJKMNPQRSTVWXYZ';

const validDaysSchema = z.literal(SHARE_VALID_DAYS, 'must be 7 or 30');

export const newShareSchema = z.object({ validDays: validDaysSchema });

// Any text passes, so that a mistyped code gets the same answer as an unknown one.
export const redeemSchema = z.object({
  code: z.string('must be text').overwrite((code) => code.replace(/[\s\0\u2010-\u2015-]/g, '').toUpperCase()),
});

export const shareCodeSchema = z.object({
  id: z.uuid(),
  code: z.string(),
  validDays: validDaysSchema,
  expiresAt: instantSchema,
});

/** `id` is that of the share which the viewer redeemed. */
export const viewerSchema = z.object({ id: z.uuid(), email: z.string(), grantedAt: instantSchema });

/** Codes that can still be redeemed, and everyone with access, both newest first. */
export const sharesSchema = z.object({ codes: z.array(shareCodeSchema), viewers: z.array(viewerSchema) });

export type ValidDays = z.infer<typeof validDaysSchema>;
export type ShareCode = z.infer<typeof shareCodeSchema>;
export type Viewer = z.infer<typeof viewerSchema>;
export type Shares = z.infer<typeof sharesSchema>;
