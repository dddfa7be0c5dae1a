import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Picker } from 'App/Components/Picker';
import { useScales } from 'App/Queries/scales';

interface MainScalePickerProps {
  /** The scale being edited, unless it is new. */
  scaleId?: string;
  value: string | null;
  onChange: (mainScaleId: string | null) => void;
  disabled: boolean;
}

/** Offers only what keeps groups one level deep, and is absent when there is no other scale. */
export function MainScalePicker({ scaleId, disabled, ...picker }: MainScalePickerProps): ReactElement | null {
  const { t } = useTranslation();
  const { data: scales = [] } = useScales();
  const mains = scales.filter(
    ({ id, role, parentScaleId }) => role === 'owner' && !parentScaleId && id !== scaleId,
  );
  const hasAuxiliaries = scales.some(({ parentScaleId }) => parentScaleId === scaleId);
  if (mains.length === 0 && picker.value === null) return null;

  return (
    <Picker
      label={t('scaleForm.mainScale')}
      hint={t(hasAuxiliaries ? 'scaleForm.mainScaleLocked' : 'scaleForm.mainScaleHint')}
      options={[
        { value: null, label: t('scaleForm.mainScaleNone') },
        ...mains.map(({ id, name }) => ({ value: id, label: name })),
      ]}
      disabled={disabled || hasAuxiliaries}
      {...picker}
    />
  );
}
