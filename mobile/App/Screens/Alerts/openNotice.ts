import { navigationRef } from 'App/Navigation/routes';
import type { Notice } from 'App/Services/Push/digest';

import { KINDS } from './kinds';

/** Opens the scale and tab that a notice or an alert is about, as soon as there are screens. */
export function openNotice({ type, scaleId }: Pick<Notice, 'type' | 'scaleId'>): void {
  const open = (): void => {
    if (scaleId) navigationRef.navigate('Scale', { scaleId, screen: KINDS[type].tab });
    else if (type === 'several') navigationRef.navigate('Alerts', {});
  };
  if (navigationRef.isReady()) return open();
  const stop = navigationRef.addListener('ready', () => {
    stop();
    open();
  });
}
