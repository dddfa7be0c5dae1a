/** The database cannot be reached, or went down during the call. Trying again later is right. */
export class DatabaseUnavailableError extends Error {
  override name = 'DatabaseUnavailableError';

  constructor(cause: unknown) {
    super('The database does not answer', { cause });
  }
}
