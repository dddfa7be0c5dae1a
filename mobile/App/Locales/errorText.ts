import type { ParseKeys } from 'i18next';

import { ApiError } from 'App/Services/ApiError';

import { i18n } from './index';

/** Says an error in the user's language, by its `code` under `errors`, or else in the server's words. */
export function errorText(error: unknown): string {
  const code = (error as { code?: unknown } | null)?.code;
  const key = `errors.${String(code)}`;
  if (i18n.exists(key)) return i18n.t(key as ParseKeys);
  return error instanceof ApiError ? error.message : i18n.t('errors.unexpected');
}
