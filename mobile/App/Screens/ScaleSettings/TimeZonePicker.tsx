import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { Picker } from 'App/Components/Picker';
import { useTimeZones } from 'App/Queries/scaleEdits';

interface TimeZonePickerProps {
  value: string;
  onChange: (timeZone: string) => void;
  disabled: boolean;
  /** The server knows no such zone, as can happen with a phone's own name for one. */
  isRefused?: boolean;
}

export function TimeZonePicker({ isRefused, ...picker }: TimeZonePickerProps): ReactElement {
  const { t } = useTranslation();
  const { data: zones } = useTimeZones();
  const options = useMemo(
    () =>
      [...new Set([picker.value, ...(zones ?? [])])].map((zone) => ({
        value: zone,
        label: zone.replaceAll('_', ' '),
      })),
    [picker.value, zones],
  );

  return (
    <Picker
      label={t('scaleForm.timeZone')}
      hint={t('scaleForm.timeZoneHint')}
      error={isRefused ? t('scaleForm.timeZoneProblem') : undefined}
      options={options}
      {...picker}
    />
  );
}
