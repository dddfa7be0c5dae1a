/** SQLSTATE classes: bad data, a broken constraint, a deadlock, a size limit, an error raised by a trigger. */
const ROW_FAULT = /^(22|23|40|54|P0)...$/;

/** Whether a transaction that threw this was surely rolled back, and might pass without one of its rows. */
export function mayBeOneRowsFault(error: unknown): boolean {
  const { code = '' } = error as { code?: string };
  return error instanceof TypeError || error instanceof RangeError || ROW_FAULT.test(code);
}
