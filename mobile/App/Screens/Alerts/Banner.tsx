import { type ReactElement, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { styled } from 'styled-components/native';

import { isUrgent } from '@beehive/core/api/prefs';
import { SECOND_MS } from '@beehive/core/time';
import { Icon } from 'App/Components/Icon';
import { IconButton } from 'App/Components/IconButton';
import { columnStyle, Fill } from 'App/Components/Layout';
import { Text } from 'App/Components/Text';
import { Touchable } from 'App/Components/Touchable';
import type { PushMessage } from 'App/Services/Push/PushChannel';
import { sizes, space } from 'App/Theme';

import { DropdownAlert } from './DropdownAlert';
import { KINDS } from './kinds';

const SHOWN_MS = 10 * SECOND_MS;

interface BannerProps {
  message: PushMessage;
  /** How many more arrived with it. */
  others: number;
  onPress: () => void;
  onClose: () => void;
}

const Card = styled.View<{ $danger: boolean }>`
  flex-direction: row;
  align-items: flex-start;
  margin: ${space.s}px;
  border-radius: ${sizes.radius}px;
  background-color: ${({ theme, $danger }) => theme.colors[$danger ? 'danger' : 'text']};
`;

const Target = styled(Touchable)`
  flex: 1;
  flex-direction: row;
  gap: ${space.s}px;
  padding: ${space.s + space.xs}px 0px ${space.s + space.xs}px ${space.s + space.xs}px;
`;

/** Drops in when mounted, and leaves by itself or with a swipe. Give each message its own `key`. */
export function Banner({ message, others, onPress, onClose }: BannerProps): ReactElement {
  const { t } = useTranslation();
  const { top, left, right } = useSafeAreaInsets();
  const drop = useRef<() => Promise<unknown>>(undefined);
  const { type, title, body } = message;
  const isDanger = isUrgent(type);

  useEffect(() => {
    let isShown = true;
    void drop.current?.().then(() => isShown && onClose());
    AccessibilityInfo.announceForAccessibility(`${title}. ${body}`);
    return () => void (isShown = false);
  }, [title, body, onClose]);

  return (
    <DropdownAlert
      alert={(show) => (drop.current = show)}
      dismissInterval={SHOWN_MS}
      updateStatusBar={false}
      animatedViewProps={{ pointerEvents: 'box-none' }}
    >
      <View style={{ ...columnStyle, paddingTop: top, paddingLeft: left, paddingRight: right }}>
        <Card $danger={isDanger} role="alert" testID="banner">
          <Target onPress={onPress}>
            <Icon name={KINDS[type].icon} tone="page" />
            <Fill>
              <Text tone="page" bold numberOfLines={2}>
                {title}
              </Text>
              <Text tone="page" variant="small" numberOfLines={6}>
                {body}
              </Text>
              {others > 0 && (
                <Text tone="page" variant="small" bold>
                  {t('push.more', { count: others })}
                </Text>
              )}
            </Fill>
          </Target>
          <IconButton tone="page" icon="close" label={t('common.close')} onPress={onClose} />
        </Card>
      </View>
    </DropdownAlert>
  );
}
