import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { WEEK_DAYS } from '@beehive/core/api/yield';
import { localDay } from '@beehive/core/localDay';
import { addDays, daysBetween } from '@beehive/core/time';
import { IconButton } from 'App/Components/IconButton';
import { Inline } from 'App/Components/Layout';
import { NoReadingsInRange, NoReadingsYet } from 'App/Components/NoReadings';
import { Page } from 'App/Components/Page';
import { RefreshNote } from 'App/Components/RefreshNote';
import { QueryState } from 'App/Components/States';
import { Text } from 'App/Components/Text';
import { useDaySpanText } from 'App/Hooks/useDaySpanText';
import { useNow } from 'App/Hooks/useNow';
import type { ScaleProps } from 'App/Navigation/routes';
import { refreshScales } from 'App/Queries/scales';
import { useWeek } from 'App/Queries/weeks';

import { DailyLog } from './DailyLog';
import { ExportCsvRow } from './ExportCsvRow';
import { WeekSum } from './WeekSum';
import { YieldBars } from './YieldBars';

export function WeekScreen({ scale }: ScaleProps): ReactElement {
  const { t } = useTranslation();
  const now = useNow();
  const [weeksBack, setWeeksBack] = useState(0);
  const askedDay = addDays(scale.today, -weeksBack * WEEK_DAYS);
  const week = useWeek(scale.id, weeksBack === 0 ? null : askedDay);
  // A saved week can be days old, and its last day is then not today.
  const today = localDay(now, scale.utcOffsetMin);
  const lastDay = week.data?.at(-1)?.day ?? askedDay;
  const title = useDaySpanText({ from: addDays(lastDay, 1 - WEEK_DAYS), to: lastDay }, today);
  const hasFirstDay = week.data?.some(({ netKg, yieldKg }) => netKg !== null && yieldKg === null);
  const refresh = (): Promise<void> => refreshScales(scale.id);

  if (!scale.latest) {
    return (
      <Page onRefresh={refresh}>
        <NoReadingsYet icon="chart-bar" />
      </Page>
    );
  }

  const latestDay = localDay(Date.parse(scale.latest.measuredAt), scale.latest.utcOffsetMin);
  const latestWeek = Math.max(0, Math.floor(daysBetween(latestDay, scale.today) / WEEK_DAYS));

  return (
    <Page onRefresh={refresh} updatedAt={week.dataUpdatedAt || undefined}>
      <Inline $spread>
        <IconButton
          icon="chevron-left"
          label={t('week.earlier')}
          disabled={hasFirstDay}
          onPress={() => setWeeksBack(weeksBack + 1)}
        />
        <Text bold align="center" role="heading" aria-level={2} aria-live="polite">
          {title}
        </Text>
        <IconButton
          icon="chevron-right"
          label={t('week.later')}
          disabled={weeksBack === 0}
          onPress={() => setWeeksBack(weeksBack - 1)}
        />
      </Inline>
      <RefreshNote query={week} />
      <QueryState query={week}>
        {(days) =>
          weeksBack !== latestWeek && days.every(({ netKg }) => netKg === null) ? (
            <NoReadingsInRange
              icon="chart-bar"
              latestDay={latestDay}
              onShowLatest={() => setWeeksBack(latestWeek)}
            />
          ) : (
            <>
              <WeekSum days={days} cutoffHour={scale.cutoffHour} />
              <YieldBars days={days} today={today} />
              <DailyLog scaleId={scale.id} days={days} today={today} now={now} />
            </>
          )
        }
      </QueryState>
      <ExportCsvRow scale={scale} />
    </Page>
  );
}
