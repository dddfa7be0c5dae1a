import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { styled } from 'styled-components/native';

import type { DayYield } from '@beehive/core/api/yield';
import { localDay } from '@beehive/core/localDay';
import { DAY_CUT_SHORT_HOURS } from '@beehive/core/thresholds';
import { addDays, HOUR_MS } from '@beehive/core/time';
import { yieldTone } from 'App/Components/Figures';
import { Fill, Inline } from 'App/Components/Layout';
import { SectionLabel } from 'App/Components/Panel';
import { Text } from 'App/Components/Text';
import { Touchable } from 'App/Components/Touchable';
import { NO_VALUE, useFormat } from 'App/Hooks/useFormat';
import { changeChartView } from 'App/Queries/chartView';
import { color, sizes, space } from 'App/Theme';

interface LogProps {
  scaleId: string;
  today: string;
  now: number;
}

const Entry = styled(Touchable)`
  justify-content: center;
  min-height: ${sizes.header}px;
  padding: ${space.s}px 0;
  border-bottom-width: 1px;
  border-bottom-color: ${color('line')};
`;

const YieldCell = styled.View`
  min-width: 60px;
`;

/** What a reader must know before comparing this day's figure with another's. */
function useNotes(entry: DayYield, now: number): string {
  const { t } = useTranslation();
  const format = useFormat();
  const { day, yieldKg, measuredAt, utcOffsetMin, daysCovered, stepKg } = entry;
  if (measuredAt === null) return '';

  const [readAt, cutoffAt] = [Date.parse(measuredAt), Date.parse(entry.cutoffAt)];
  const timeStyle = localDay(readAt, utcOffsetMin) === day ? 'time' : 'dateTime';
  const notes = [
    yieldKg === null && t('week.firstDay'),
    daysCovered !== null && daysCovered > 1 && t('week.covers', { count: daysCovered }),
    Math.min(now, cutoffAt) - readAt > DAY_CUT_SHORT_HOURS * HOUR_MS
      ? t('week.lastReading', { time: format.localTime(readAt, utcOffsetMin, timeStyle) })
      : now < cutoffAt && yieldKg !== null && t('week.soFar'),
    stepKg !== null && t(stepKg > 0 ? 'week.added' : 'week.removed', { weight: format.kg(Math.abs(stepKg)) }),
  ];
  return notes.filter(Boolean).join(' · ');
}

function LogRow({ entry, scaleId, today, now }: LogProps & { entry: DayYield }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const notes = useNotes(entry, now);
  const { day, netKg, yieldKg, daysCovered } = entry;
  const name = day === today ? t('week.today') : format.day(day, 'weekdayDayMonth');
  const net = netKg === null ? t('week.noData') : format.kg(netKg);

  const openChart = (): void => {
    changeChartView(scaleId, {
      metric: 'weight',
      range: { from: addDays(day, -(daysCovered ?? 1)), to: day },
      res: null,
    });
    navigation.navigate('Scale', { scaleId, screen: 'Chart' });
  };

  return (
    <Entry testID={`log:${day}`} accessibilityHint={t('week.openChart')} onPress={openChart}>
      <Inline>
        <Fill>
          <Text>{name}</Text>
        </Fill>
        <Text tone="muted">{net}</Text>
        <YieldCell>
          <Text bold align="right" tone={yieldTone(yieldKg)}>
            {yieldKg === null ? NO_VALUE : format.signed(yieldKg)}
          </Text>
        </YieldCell>
      </Inline>
      {notes ? (
        <Text variant="small" tone="muted">
          {notes}
        </Text>
      ) : null}
    </Entry>
  );
}

export function DailyLog({ days, ...log }: LogProps & { days: DayYield[] }): ReactElement {
  const { t } = useTranslation();

  return (
    <View>
      <Inline $spread $wrap>
        <SectionLabel>{t('week.log')}</SectionLabel>
        <Text variant="small" tone="muted">
          {t('week.logColumns')}
        </Text>
      </Inline>
      {[...days].reverse().map((entry) => (
        <LogRow key={entry.day} entry={entry} {...log} />
      ))}
    </View>
  );
}
