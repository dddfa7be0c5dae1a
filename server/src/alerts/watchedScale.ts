import type { AlertPayload, AlertType } from '@beehive/core/api/alert';

export type LossType = 'sudden_loss' | 'gradual_loss';

/** Alerts about a state that begins and ends, such as a low battery. */
export type ConditionType = Exclude<AlertType, LossType | 'evening_report'>;

/** Times are milliseconds since 1970 and weights are whole grams throughout the rules. */
export interface Weighing {
  at: number;
  grossG: number;
}

export interface Drop {
  from: Weighing;
  to: Weighing;
}

/** A loss whose weight has not come back. `to` is its lowest point. */
export interface OpenLoss extends Drop {
  alertId: string;
  type: LossType;
  raisedAt: number;
  /** Fixed when raised, so that a later change of threshold cannot make the weight "come back". */
  backAtG: number;
  /** Since when the weight has stood a whole threshold above its lowest point. */
  risenAt?: number;
  /** When the server heard of it. */
  listedAt: number;
  /** It came too late to be sent, and no newer drop has joined it. */
  isTooOld: boolean;
  toSend: boolean;
  heldUntil: number | null;
}

/** The latest alert of one condition. */
export interface Condition {
  alertId: string;
  eventId: string;
  raisedAt: number;
  /** `eased` is no longer bad, but not yet good enough to raise the alert again. */
  status: 'holds' | 'eased' | 'over';
  /** What it was raised for, where a new one counts as a new event. */
  subject?: string;
  toSend: boolean;
}

interface Raise<Type extends ConditionType> {
  raise: AlertPayload<Type>;
  /** A further alert of the same event. */
  isRepeat?: boolean;
  /** No further alert: the last one is opened again, with this payload. */
  reopens?: boolean;
  subject?: string;
}

/** What a condition's rule makes of a reading or a moment. Null leaves things as they are. */
export type Verdict<Type extends ConditionType> = Raise<Type> | Condition['status'] | null;

/** Stored as JSON, so a change of shape needs a new version and a migration. */
export interface RuleMemory {
  version: 1;
  /** The newest reading, last, after those of the past hour that are heavier than all that followed. */
  peaks: Weighing[];
  losses: OpenLoss[];
  conditions: Partial<Record<ConditionType, Condition>>;
  /** Seconds between the latest reports, and when the last of them came. */
  rhythm?: { gapsS: number[]; at: number };
  /** A phone is part of the way through an upload, whose rest is awaited until then. */
  restAwaitedUntil?: number;
  /** Reports counted against the limit in the minute that began `at`. */
  allowance?: { used: number; at: number };
}

/** A scale's settings and state, read under lock, changed in memory by the rules, and written back. */
export interface WatchedScale {
  readonly id: string;
  readonly imei: string;
  readonly keyHash: string | null;
  readonly ownedByOthers: { from: number; to: number } | null;
  readonly utcOffsetMs: number;
  readonly tareG: number;
  readonly targetG: number | null;
  readonly lossThresholdG: number;
  readonly lossConfirmMin: number;
  readonly workPauseUntil: number | null;
  readonly cutoffHour: number;
  readonly alarmRadiusM: number;
  readonly checkPeriodMin: number;
  readonly firmwarePending: boolean;
  homeLat: number | null;
  homeLon: number | null;
  latestAt: number | null;
  lastReportAt: number | null;
  firmwareVersion: string | null;
  simExpiresAt: string | null;
  fixLat: number | null;
  fixLon: number | null;
  fixAt: number | null;
  alarmActive: boolean;
  silenceReplies: number | null;
  eveningDueAt: number;
  reviewAt: number;
  memory: RuleMemory;
}

export function emptyMemory(): RuleMemory {
  return { version: 1, peaks: [], losses: [], conditions: {} };
}

export function isOpen(condition: Condition | undefined): condition is Condition {
  return condition !== undefined && condition.status !== 'over';
}
