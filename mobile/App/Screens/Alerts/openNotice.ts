import { StackActions } from '@react-navigation/native';

import { navigationRef, type Routes } from 'App/Navigation/routes';
import type { Notice } from 'App/Services/Push/digest';

import { KINDS } from './kinds';

function openScale(params: Routes['Scale']): void {
  const front = navigationRef.getRootState()?.routes.at(-1)?.params as Partial<Routes['Scale']> | undefined;
  // Navigating would put this scale in the place of the one in front, and lose what is typed there.
  if (front?.scaleId === params.scaleId) navigationRef.navigate('Scale', params);
  else navigationRef.dispatch(StackActions.push('Scale', params));
}

/** Opens the scale and tab that a notice or an alert is about, as soon as there are screens. */
export function openNotice({ type, scaleId }: Pick<Notice, 'type' | 'scaleId'>): void {
  const open = (): void => {
    if (scaleId) openScale({ scaleId, screen: KINDS[type].tab });
    else if (type === 'several') navigationRef.navigate('Alerts', {});
  };
  if (navigationRef.isReady()) return open();
  const stop = navigationRef.addListener('ready', () => {
    stop();
    open();
  });
}
