import { z } from 'zod';

/** `code` is stable, so the app can say it in the user's language. `field` names the input at fault. */
export const errorSchema = z.object({ code: z.string(), message: z.string(), field: z.string().optional() });

export type ErrorBody = z.infer<typeof errorSchema>;
