// Figures that the server's rules and the app's screens must agree on.
export const LOW_BATTERY_BELOW_PCT = 20;
export const WEAK_SIGNAL_BELOW_DBM = -100;
export const SIM_EXPIRY_NOTICE_DAYS = 14;
export const LOCK_POSITION_MAX_FIX_AGE_MIN = 30;
export const FIRMWARE_MIN_BATTERY_PCT = 30;
export const WORK_PAUSE_HOURS = 3;
export const MINUTE_RESOLUTION_MAX_DAYS = 7;
/** A day whose last reading is this long before its cut-off says so. */
export const DAY_CUT_SHORT_HOURS = 3;
