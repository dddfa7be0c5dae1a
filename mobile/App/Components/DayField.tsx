import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import dayjs from 'dayjs';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';
import { useTheme } from 'styled-components/native';

import { localeOf } from '@beehive/core/languages';
import { useFormat } from 'App/Hooks/useFormat';
import { currentLanguage } from 'App/Locales';

import { Row } from './Row';

/** Days are `YYYY-MM-DD`. A browser lets one be typed that is empty or out of bounds. */
export interface DayFieldProps {
  label: string;
  value: string;
  min: string;
  max: string;
  onChange: (day: string) => void;
}

/** The pickers work in the phone's zone, where noon exists on every day. */
const atNoon = (day: string): Date => dayjs(day).hour(12).toDate();

export function DayField({ label, value, min, max, onChange }: DayFieldProps): ReactElement {
  const { dark, colors } = useTheme();
  const format = useFormat();
  const picker = {
    mode: 'date',
    value: atNoon(value),
    minimumDate: dayjs(min).toDate(),
    maximumDate: dayjs(max).endOf('day').toDate(),
    onValueChange: (_: unknown, date: Date) => onChange(dayjs(date).format('YYYY-MM-DD')),
  } as const;

  if (Platform.OS === 'android') {
    return (
      <Row
        title={label}
        subtitle={format.day(value, 'date')}
        onPress={() => DateTimePickerAndroid.open(picker)}
      />
    );
  }
  return (
    <Row
      title={label}
      trailing={
        <DateTimePicker
          {...picker}
          display="compact"
          accessibilityLabel={label}
          accentColor={colors.hive}
          locale={localeOf(currentLanguage())}
          themeVariant={dark ? 'dark' : 'light'}
        />
      }
    />
  );
}
