import { type ReactElement, type TouchEvent, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, type RefreshControlProps } from 'react-native';

const PULL_TO_REFRESH = 100;
const WOBBLE = 10;
const SPINNER_ROOM = 56;

const FRAME = { display: 'flex', flexDirection: 'column', flex: 1, minHeight: 0 } as const;
const ROOM = { display: 'grid', placeContent: 'center', flexShrink: 0, overflow: 'hidden' } as const;

/** Pull to refresh for touch screens, which react-native-web lacks. The scroll view becomes its child. */
export function PullControl({
  refreshing,
  onRefresh,
  tintColor,
  children,
}: RefreshControlProps): ReactElement {
  const { t } = useTranslation();
  const start = useRef<{ x: number; y: number }>(undefined);
  const [pulled, setPulled] = useState(0);
  const shown = refreshing ? 1 : Math.min(1, pulled / PULL_TO_REFRESH);

  const stop = (): void => {
    start.current = undefined;
    setPulled(0);
  };
  const begin = ({ currentTarget, target, touches }: TouchEvent): void => {
    const scroller = currentTarget.lastElementChild;
    // React also passes on the touches in a dialog, which lies elsewhere in the page.
    const isAtTop = scroller?.contains(target as Node) && scroller.scrollTop <= 0;
    const finger = touches.length === 1 && touches[0];
    if (isAtTop && finger) start.current = { x: finger.pageX, y: finger.pageY };
    else stop();
  };
  const follow = ({ touches }: TouchEvent): void => {
    const [from, to] = [start.current, touches[0]];
    if (!from || !to) return;
    const down = to.pageY - from.y;
    // A scroll, or a drag along the chart.
    if (down + WOBBLE < Math.abs(to.pageX - from.x)) stop();
    else setPulled(Math.max(0, down));
  };
  const release = (): void => {
    if (pulled >= PULL_TO_REFRESH) onRefresh?.();
    stop();
  };

  return (
    <div style={FRAME} onTouchStart={begin} onTouchMove={follow} onTouchEnd={release} onTouchCancel={stop}>
      <div style={{ ...ROOM, height: shown * SPINNER_ROOM, opacity: shown }}>
        {shown > 0 && <ActivityIndicator size="large" color={tintColor} aria-label={t('common.loading')} />}
      </div>
      {children}
    </div>
  );
}
