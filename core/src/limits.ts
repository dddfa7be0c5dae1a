export const MAX_READINGS_PER_REQUEST = 10_000;
export const MAX_BODY_BYTES = 4 * 1024 * 1024;
export const MAX_REPORTS_PER_MINUTE = 600;
export const MAX_SCALES_PER_ACCOUNT = 500;
export const SIGN_IN_CODE_TRIES = 5;
export const SIGN_IN_CODE_MINUTES = 10;
