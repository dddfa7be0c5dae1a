import { z } from 'zod';

import { parseDecimal, roundTo } from '../decimal';
import { compactImei, hasImeiShape, isValidImei } from '../imei';

export interface Range {
  min: number;
  max: number;
}

export const instantSchema = z.iso.datetime();
export const daySchema = z.iso.date('must be a day, like 2026-06-01');

/** A number in a range, sent as a number or as typed (`20,5`). With no decimals allowed, a fraction is refused. */
export function typedNumber({ min, max }: Range, decimals: number): z.ZodType<number, number | string> {
  const message = `must be a ${decimals === 0 ? 'whole ' : ''}number from ${min} to ${max}`;
  return z.union([z.number(), z.string()], message).transform((typed, context) => {
    const value = parseDecimal(typed);
    // In a whole-number field, "1.000" is as likely to mean a thousand as one.
    const isFraction = decimals === 0 && /[.,]/.test(String(typed));
    if (value !== null && value >= min && value <= max && !isFraction) return roundTo(value, decimals);
    context.addIssue({ code: 'custom', message });
    return z.NEVER;
  });
}

/** One line of a user's text. Line breaks and other control characters become a space. */
export function textLine(maxLength: number): z.ZodType<string, string> {
  return (
    z
      .string('must be text')
      // eslint-disable-next-line no-control-regex
      .overwrite((text) => text.replace(/[\s\u0000-\u001f\u007f-\u009f]+/g, ' ').trim())
      .min(1, 'must not be empty')
      .max(maxLength, `must have at most ${maxLength} characters`)
  );
}

export const imeiSchema = z
  .string('must be text of 15 digits')
  .overwrite(compactImei)
  .refine(hasImeiShape, { error: 'must have 15 digits', abort: true })
  .refine(isValidImei, 'fails the Luhn check, so a digit is mistyped');
