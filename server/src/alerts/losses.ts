import { randomUUID } from 'node:crypto';

import { toKg } from '@beehive/core/decimal';
import { DAY_MS, MINUTE_MS, wholeMinutes } from '@beehive/core/time';

import { isoTime } from '../clock';
import type { AlertLog } from './alertLog';
import { gradualLoss, peaksAfter } from './rules/gradualLoss';
import { suddenLoss } from './rules/suddenLoss';
import type { Drop, LossType, OpenLoss, WatchedScale, Weighing } from './watchedScale';

const SAME_EVENT_MIN = 120;
const PUT_TOGETHER_MIN = 30;
const SEND_WITHIN_MS = DAY_MS;
/** Weight regained later than this is new honey, not the old weight coming back. */
const COMES_BACK_WITHIN_MS = 7 * DAY_MS;
/** A new low by less than this share of the threshold is noise, and leaves the alert's figures alone. */
const NOISE_SHARE = 0.1;

export function recordLoss(log: AlertLog, scale: WatchedScale, loss: OpenLoss): void {
  const { alertId: id, type, from, to, heldUntil } = loss;
  const payload = {
    measuredAt: isoTime(loss.raisedAt),
    fromKg: toKg(from.grossG),
    toKg: toKg(to.grossG),
    lossKg: toKg(from.grossG - to.grossG),
    minutes: Math.max(1, Math.round((to.at - from.at) / MINUTE_MS)),
  };
  log.record({ id, scaleId: scale.id, eventId: id, type, payload, heldUntil });
}

/** Whether what was measured `at` is still worth a message. */
export function isRecent(at: number, now: number): boolean {
  return now - at < SEND_WITHIN_MS;
}

function raise(log: AlertLog, scale: WatchedScale, type: LossType, drop: Drop, now: number): void {
  const loss: OpenLoss = {
    ...drop,
    alertId: randomUUID(),
    type,
    raisedAt: drop.to.at,
    backAtG: drop.from.grossG - scale.lossThresholdG / 2,
    listedAt: now,
    isTooOld: !isRecent(drop.to.at, now),
    toSend: isRecent(drop.to.at, now),
    heldUntil: null,
  };
  scale.memory.losses.push(loss);
  recordLoss(log, scale, loss);
}

function closeLosses(log: AlertLog, { id, memory }: WatchedScale, { at, grossG }: Weighing): void {
  memory.losses = memory.losses.filter((loss) => {
    if (at - loss.raisedAt > COMES_BACK_WITHIN_MS && !loss.toSend) return false;
    if (grossG >= loss.backAtG) log.resolve(id, loss.alertId, at);
    return grossG < loss.backAtG;
  });
}

/**
 * The loss that a drop at `at` would be part of. A hive that was opened, put together lighter and then left for
 * half an hour has ended its event, so that a swarm or a theft after an inspection gets an alert of its own.
 */
function ongoingLoss({ memory }: WatchedScale, at: number): OpenLoss | undefined {
  const loss = memory.losses.at(-1);
  if (!loss || wholeMinutes(loss.raisedAt, at) > SAME_EVENT_MIN) return undefined;
  return wholeMinutes(loss.risenAt ?? at, at) < PUT_TOGETHER_MIN ? loss : undefined;
}

/** Runs both loss rules on the next reading, with one alert for one event. */
export function followWeight(log: AlertLog, scale: WatchedScale, weighing: Weighing, now: number): void {
  const { memory, lossThresholdG } = scale;
  closeLosses(log, scale, weighing);
  const ongoing = ongoingLoss(scale, weighing.at);
  const sudden = suddenLoss(memory.peaks.at(-1), weighing, lossThresholdG);
  const drop = sudden ?? gradualLoss(memory.peaks, weighing, lossThresholdG);
  // Weight that one drop has counted must not be counted towards the next.
  memory.peaks = drop ? [weighing] : peaksAfter(memory.peaks, weighing);

  if (sudden && ongoing?.type !== 'sudden_loss') return raise(log, scale, 'sudden_loss', sudden, now);
  if (!ongoing) return drop ? raise(log, scale, 'gradual_loss', drop, now) : undefined;

  if (drop && ongoing.isTooOld && isRecent(drop.to.at, now))
    Object.assign(ongoing, { isTooOld: false, toSend: true });
  const aboveLowG = weighing.grossG - ongoing.to.grossG;
  if (drop) ongoing.risenAt = undefined;
  else if (aboveLowG >= lossThresholdG) ongoing.risenAt ??= weighing.at;
  if (-aboveLowG >= lossThresholdG * NOISE_SHARE) {
    ongoing.to = weighing;
    recordLoss(log, scale, ongoing);
  }
}
