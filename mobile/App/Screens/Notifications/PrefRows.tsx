import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { styled } from 'styled-components/native';

import type { Channel, Pref } from '@beehive/core/api/prefs';
import { textsFor } from '@beehive/core/messages/texts';
import { Fill, Inline } from 'App/Components/Layout';
import { SectionLabel } from 'App/Components/Panel';
import { Row } from 'App/Components/Row';
import { ErrorNote } from 'App/Components/States';
import { Text } from 'App/Components/Text';
import { SwitchRow, Toggle } from 'App/Components/Toggle';
import { useOnline } from 'App/Hooks/useOnline';
import { currentLanguage } from 'App/Locales';
import { usePrefChange } from 'App/Queries/notifications';
import { sizes } from 'App/Theme';

const CHANNELS: Channel[] = ['push', 'email'];

const Column = styled.View`
  align-items: center;
  width: ${sizes.touch + 16}px;
`;

function AlertPrefRow({ pref }: { pref: Pref }): ReactElement {
  const { t } = useTranslation();
  const isOnline = useOnline();
  const change = usePrefChange();
  const title = textsFor(currentLanguage()).title[pref.type];

  const toggles = CHANNELS.map((channel) => (
    <Column key={channel}>
      <Toggle
        label={t('notifications.toggle', { title, channel: t(`notifications.${channel}`) })}
        value={pref[channel]}
        disabled={!isOnline}
        onChange={(isOn) => change.mutate({ type: pref.type, [channel]: isOn })}
      />
    </Column>
  ));

  return (
    <>
      <Row title={title} trailing={<Inline>{toggles}</Inline>} />
      <ErrorNote error={change.error} />
    </>
  );
}

export function AlertPrefRows({ prefs }: { prefs: Pref[] }): ReactElement {
  const { t } = useTranslation();

  return (
    <View>
      <Inline>
        <Fill>
          <SectionLabel>{t('titles.alerts')}</SectionLabel>
        </Fill>
        {CHANNELS.map((channel) => (
          <Column key={channel} aria-hidden>
            <Text variant="small" tone="muted" numberOfLines={1} adjustsFontSizeToFit>
              {t(`notifications.${channel}`)}
            </Text>
          </Column>
        ))}
      </Inline>
      {prefs.map((pref) => (
        <AlertPrefRow key={pref.type} pref={pref} />
      ))}
    </View>
  );
}

/** One switch: on sends news by push, and off stops it on both channels. */
export function NewsRow({ pref }: { pref: Pref }): ReactElement {
  const { t } = useTranslation();
  const isOnline = useOnline();
  const change = usePrefChange();

  return (
    <View>
      <SwitchRow
        title={textsFor(currentLanguage()).title.news}
        subtitle={t('notifications.newsHint')}
        value={pref.push || pref.email}
        disabled={!isOnline}
        onChange={(push) => change.mutate({ type: 'news', push, email: false })}
      />
      <ErrorNote error={change.error} />
    </View>
  );
}
