/** Each feature adds its tables to this from its own `tables.ts`. Columns are camelCase here, snake_case in SQL. */
// eslint-disable-next-line @typescript-eslint/no-empty-object-type
export interface Tables {}
