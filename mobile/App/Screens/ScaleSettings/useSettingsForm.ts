import { zodResolver } from '@hookform/resolvers/zod';
import { useMemo } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { z } from 'zod';

import {
  type Scale,
  type ScaleSettings,
  scaleSettingsSchema,
  type SETTING_RANGES,
} from '@beehive/core/api/scale';
import type { Formatter } from '@beehive/core/format';
import { useFormat } from 'App/Hooks/useFormat';
import { useChangeScale } from 'App/Queries/scaleEdits';

export type NumberSetting = keyof typeof SETTING_RANGES;

const formSchema = scaleSettingsSchema.extend({
  targetKg: z
    .string()
    .transform((typed): string | number | null => typed.trim() || null)
    .pipe(scaleSettingsSchema.shape.targetKg),
});

export type TypedSettings = z.input<typeof formSchema>;

/** A number as its field shows it: every digit, the language's decimal mark and no grouping. */
export function asTyped(value: number | null, format: Formatter): string {
  return String(value ?? '').replace('.', format.number(0.5).charAt(1));
}

function typedSettings(scale: Scale, format: Formatter): TypedSettings {
  return {
    name: scale.name,
    parentScaleId: scale.parentScaleId,
    timeZone: scale.timeZone,
    lossConfirmMin: scale.lossConfirmMin,
    tareKg: asTyped(scale.tareKg, format),
    targetKg: asTyped(scale.targetKg, format),
    lossThresholdKg: asTyped(scale.lossThresholdKg, format),
    cutoffHour: asTyped(scale.cutoffHour, format),
    alarmRadiusM: asTyped(scale.alarmRadiusM, format),
    checkPeriodMin: asTyped(scale.checkPeriodMin, format),
  };
}

export interface SettingsForm {
  form: UseFormReturn<TypedSettings, unknown, ScaleSettings>;
  saving: ReturnType<typeof useChangeScale>;
  hasChanges: boolean;
  save: () => void;
}

/** Untouched fields follow the server and only touched ones are sent, so two phones don't undo each other. */
export function useSettingsForm(scale: Scale): SettingsForm {
  const format = useFormat();
  const saving = useChangeScale(scale.id);
  const values = useMemo(() => typedSettings(scale, format), [scale, format]);
  const form = useForm({
    resolver: zodResolver(formSchema),
    mode: 'onTouched',
    values,
    resetOptions: { keepDirtyValues: true, keepErrors: true },
  });
  const touched = Object.entries(form.formState.dirtyFields).flatMap(([name, isDirty]) =>
    isDirty ? [name] : [],
  );

  const save = form.handleSubmit((settings) => {
    if (saving.isPending || touched.length === 0) return;
    saving.mutate(Object.fromEntries(Object.entries(settings).filter(([name]) => touched.includes(name))), {
      onSuccess: (saved) => form.reset(typedSettings(saved, format), { keepDirtyValues: false }),
    });
  });

  return { form, saving, hasChanges: touched.length > 0, save: () => void save() };
}
