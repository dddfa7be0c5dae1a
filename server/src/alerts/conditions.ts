import { randomUUID } from 'node:crypto';

import type { AlertLog } from './alertLog';
import { type ConditionType, isOpen, type Verdict, type WatchedScale } from './watchedScale';

/** Carries out a rule's verdict, reached at the time `at`. */
export function applyVerdict<Type extends ConditionType>(
  log: AlertLog,
  scale: WatchedScale,
  at: number,
  type: Type,
  verdict: Verdict<Type>,
): void {
  if (verdict === null) return;
  const last = scale.memory.conditions[type];
  if (typeof verdict === 'string') {
    if (!isOpen(last)) return;
    last.status = verdict;
    if (verdict === 'over') log.resolve(scale.id, last.eventId, at);
    return;
  }
  const { raise: payload, isRepeat, reopens, subject } = verdict;
  if (!isRepeat && isOpen(last)) log.resolve(scale.id, last.eventId, at);
  const alertId = reopens && last ? last.alertId : randomUUID();
  const eventId = isRepeat && last ? last.eventId : alertId;
  scale.memory.conditions[type] = { alertId, eventId, raisedAt: at, status: 'holds', subject, toSend: true };
  log.record({ id: alertId, scaleId: scale.id, eventId, type, payload });
}

/** Sends an unsent alert only while its cause holds. One that has eased waits, in case it holds again. */
export function sendIfHolding(
  log: AlertLog,
  { memory }: WatchedScale,
  types: readonly ConditionType[],
): void {
  for (const type of types) {
    const condition = memory.conditions[type];
    if (!condition?.toSend || condition.status !== 'holds') continue;
    condition.toSend = false;
    log.send(condition.alertId);
  }
}
