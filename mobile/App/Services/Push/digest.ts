import { isUrgent } from '@beehive/core/api/prefs';
import { i18n } from 'App/Locales';

import type { PushMessage } from './PushChannel';

/** One message, or a line that stands for several. */
export interface Notice extends Omit<PushMessage, 'type'> {
  type: PushMessage['type'] | 'several';
}

/** Urgent ones first, and newest first among equals. */
export function byImportance(messages: PushMessage[]): PushMessage[] {
  const newestFirst = [...messages].reverse();
  return [
    ...newestFirst.filter(({ type }) => isUrgent(type)),
    ...newestFirst.filter(({ type }) => !isUrgent(type)),
  ];
}

/** Phones drop notifications that come in a flood, and a large apiary's evening reports are one. */
const MOST_AT_ONCE = 5;

/** What to show for messages that arrived together, with the most important last, so that it ends on top. */
export function digest(messages: PushMessage[]): Notice[] {
  const ranked = byImportance(messages);
  if (ranked.length <= MOST_AT_ONCE) return ranked.reverse();
  const others = ranked.splice(MOST_AT_ONCE - 1);
  const summary: Notice = {
    id: `several-${others[0]?.id}`,
    type: 'several',
    scaleId: null,
    title: i18n.t('push.more', { count: others.length }),
    body: [...new Set(others.map(({ title }) => title))].join(', '),
  };
  return [summary, ...ranked.reverse()];
}
