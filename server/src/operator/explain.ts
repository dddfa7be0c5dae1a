import { CsvError } from 'csv-parse/sync';

import { DatabaseUnavailableError } from '../database/unavailable';
import { ApiError } from '../http/errors';
import { StartupError } from '../settings';

/** The words for a fault that the operator can mend. Any other is thrown on, to be shown with its stack. */
export function explain(error: unknown): string {
  if (error instanceof DatabaseUnavailableError) return `${error.message}: ${error.cause}`;
  const isExpected = error instanceof StartupError || error instanceof ApiError || error instanceof CsvError;
  if (isExpected || (error instanceof Error && 'syscall' in error)) return error.message;
  throw error;
}
