import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import { ActionButton } from 'App/Components/ActionButton';
import { DayField } from 'App/Components/DayField';
import { Dialog } from 'App/Components/Dialog';
import { Stack } from 'App/Components/Layout';
import { Row } from 'App/Components/Row';
import { Text } from 'App/Components/Text';
import { useFormat } from 'App/Hooks/useFormat';
import type { DayRange } from 'App/Queries/history';

/** The server takes no reading from before this. */
const FIRST_DAY = '2015-01-01';

interface DateRangeRowProps {
  title: string;
  days: DayRange;
  today: string;
  onChange: (days: DayRange) => void;
}

export function DateRangeRow({ title, days, today, onChange }: DateRangeRowProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const [isOpen, setIsOpen] = useState(false);
  const [draft, setDraft] = useState(days);
  const [problem, setProblem] = useState<string>();

  const edit = (change: Partial<DayRange>): void => {
    setDraft({ ...draft, ...change });
    setProblem(undefined);
  };
  const open = (): void => {
    edit(days);
    setIsOpen(true);
  };
  const show = (): void => {
    const isInBounds = (day: string): boolean =>
      day.length === today.length && day >= FIRST_DAY && day <= today;
    if (!isInBounds(draft.from) || !isInBounds(draft.to)) {
      setProblem(
        t('chart.dates.outside', { first: format.day(FIRST_DAY, 'date'), last: format.day(today, 'date') }),
      );
    } else if (draft.from > draft.to) {
      setProblem(t('chart.dates.reversed'));
    } else {
      onChange(draft);
      setIsOpen(false);
    }
  };

  return (
    <>
      <Row icon="calendar-month-outline" title={title} subtitle={t('chart.dates.choose')} onPress={open} />
      <Dialog visible={isOpen} title={t('chart.dates.title')} onClose={() => setIsOpen(false)}>
        <ScrollView>
          <Stack $gap="m">
            {(['from', 'to'] as const).map((end) => (
              <DayField
                key={end}
                label={t(`chart.dates.${end}`)}
                value={draft[end]}
                min={FIRST_DAY}
                max={today}
                onChange={(day) => edit({ [end]: day })}
              />
            ))}
            {problem ? (
              <Text variant="small" tone="danger" role="alert" aria-live="polite">
                {problem}
              </Text>
            ) : null}
            <Stack>
              <ActionButton label={t('chart.dates.show')} onPress={show} />
              <ActionButton label={t('common.cancel')} kind="secondary" onPress={() => setIsOpen(false)} />
            </Stack>
          </Stack>
        </ScrollView>
      </Dialog>
    </>
  );
}
