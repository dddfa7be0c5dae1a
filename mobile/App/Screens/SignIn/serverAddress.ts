import { z } from 'zod';

const ORIGIN = /^(?:(https?):\/\/)?((?:[a-z\d-]+(?:\.[a-z\d-]+)*|\[[a-f\d:]+\])(?::\d{1,5})?)(?:[/?#].*)?$/;

/** The origin of an address as people type or paste it: with no scheme, or with a portal page after it. */
export const serverAddressSchema = z
  .string()
  .trim()
  .toLowerCase()
  .regex(ORIGIN)
  .transform((typed) => typed.replace(ORIGIN, (_all, scheme = 'https', host) => `${scheme}://${host}`))
  // Before version 17, iOS itself lets plain HTTP through to an IP address.
  .refine((origin) => __DEV__ || origin.startsWith('https:'));
