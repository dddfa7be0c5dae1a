import type { ReactElement } from 'react';
import { Controller } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { LOSS_CONFIRM_MINUTES, MAX_NAME_LENGTH, type Scale, SETTING_RANGES } from '@beehive/core/api/scale';
import { ActionButton } from 'App/Components/ActionButton';
import { FormField } from 'App/Components/FormField';
import { Stack } from 'App/Components/Layout';
import { Segmented } from 'App/Components/Segmented';
import { Text } from 'App/Components/Text';
import { Labelled } from 'App/Components/TextField';
import { useFormat } from 'App/Hooks/useFormat';
import { useNow } from 'App/Hooks/useNow';

import { MainScalePicker } from './MainScalePicker';
import { Section } from './Section';
import { TimeZonePicker } from './TimeZonePicker';
import { asTyped, type NumberSetting, type SettingsForm } from './useSettingsForm';

interface SettingsFieldsProps extends Pick<SettingsForm, 'form' | 'save'> {
  scale: Scale;
  disabled: boolean;
}

export function SettingsFields({ scale, form, save, disabled }: SettingsFieldsProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const now = useNow();
  const { control } = form;
  const { latest } = scale;
  const input = {
    control,
    readOnly: disabled,
    autoComplete: 'off',
    enterKeyHint: 'done',
    onSubmitEditing: save,
  } as const;

  const numberField = (name: NumberSetting): ReactElement => {
    const { min, max } = SETTING_RANGES[name];
    const isWeight = name.endsWith('Kg');
    return (
      <FormField
        {...input}
        name={name}
        label={t(`settings.${name}`)}
        hint={t(`settings.${name}Hint`)}
        problem={t(isWeight ? 'scaleForm.numberProblem' : 'scaleForm.wholeNumberProblem', {
          min: asTyped(min, format),
          max: asTyped(max, format),
        })}
        inputMode={isWeight ? 'decimal' : 'numeric'}
      />
    );
  };
  const takeAsTare = (kg: number): void =>
    form.setValue('tareKg', asTyped(kg, format), { shouldDirty: true, shouldValidate: true });

  return (
    <>
      <Section title={t('settings.hive')}>
        <FormField
          {...input}
          name="name"
          label={t('scaleForm.name')}
          problem={t('scaleForm.nameProblem', { max: MAX_NAME_LENGTH })}
        />
        {numberField('tareKg')}
        {latest && (
          <Stack $gap="xs">
            <ActionButton
              label={t('settings.useCurrentWeight')}
              kind="secondary"
              disabled={disabled}
              onPress={() => takeAsTare(latest.grossKg)}
            />
            <Text variant="small" tone="muted">
              {t('settings.currentWeight', {
                weight: format.kg(latest.grossKg),
                ago: format.ago(latest.measuredAt, now),
              })}
            </Text>
          </Stack>
        )}
        <Controller
          control={control}
          name="parentScaleId"
          render={({ field }) => (
            <MainScalePicker
              scaleId={scale.id}
              value={field.value}
              onChange={field.onChange}
              disabled={disabled}
            />
          )}
        />
      </Section>
      <Section title={t('settings.weightAlerts')}>
        {numberField('targetKg')}
        {numberField('lossThresholdKg')}
        <Controller
          control={control}
          name="lossConfirmMin"
          render={({ field }) => (
            <Labelled label={t('settings.lossConfirm')} hint={t('settings.lossConfirmHint')}>
              <Segmented
                label={t('settings.lossConfirm')}
                options={LOSS_CONFIRM_MINUTES.map((minutes) => ({
                  value: minutes,
                  label: minutes ? t('settings.lossConfirmAfter', { minutes }) : t('settings.lossConfirmNow'),
                }))}
                value={field.value}
                onChange={field.onChange}
                disabled={disabled}
              />
            </Labelled>
          )}
        />
      </Section>
      <Section title={t('settings.day')}>
        {numberField('cutoffHour')}
        <Controller
          control={control}
          name="timeZone"
          render={({ field }) => (
            <TimeZonePicker value={field.value} onChange={field.onChange} disabled={disabled} />
          )}
        />
      </Section>
      <Section title={t('settings.theft')}>
        {numberField('alarmRadiusM')}
        {numberField('checkPeriodMin')}
      </Section>
    </>
  );
}
