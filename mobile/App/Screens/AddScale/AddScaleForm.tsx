import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactElement, useEffect } from 'react';
import { Controller, useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { getTimeZone } from 'react-native-localize';

import { imeiSchema } from '@beehive/core/api/fields';
import { MAX_NAME_LENGTH, scaleSettingsSchema, type ScaleWithKey } from '@beehive/core/api/scale';
import { compactImei, hasImeiShape } from '@beehive/core/imei';
import { ActionButton } from 'App/Components/ActionButton';
import { FormField, TRANSLATED } from 'App/Components/FormField';
import { Page } from 'App/Components/Page';
import { ErrorNote } from 'App/Components/States';
import { UnsavedGuard } from 'App/Components/UnsavedGuard';
import { useOnline } from 'App/Hooks/useOnline';
import { errorText } from 'App/Locales/errorText';
import { useAddScale } from 'App/Queries/scaleEdits';
import { useScales } from 'App/Queries/scales';
import { MainScalePicker } from 'App/Screens/ScaleSettings/MainScalePicker';
import { TimeZonePicker } from 'App/Screens/ScaleSettings/TimeZonePicker';
import { ApiError } from 'App/Services/ApiError';

import { QrScanner } from './QrScanner';

const formSchema = scaleSettingsSchema
  .pick({ name: true, parentScaleId: true, timeZone: true })
  .extend({ imei: imeiSchema });

function refusedField(error: unknown): 'imei' | 'timeZone' | null {
  return error instanceof ApiError && (error.field === 'imei' || error.field === 'timeZone')
    ? error.field
    : null;
}

export function AddScaleForm({ onAdded }: { onAdded: (scale: ScaleWithKey) => void }): ReactElement {
  const { t } = useTranslation();
  const isOnline = useOnline();
  const { data: scales } = useScales();
  const addScale = useAddScale();
  const { control, formState, handleSubmit, setError, setFocus, setValue, trigger } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { imei: '', name: '', parentScaleId: null, timeZone: getTimeZone() },
  });
  const digits = compactImei(useWatch({ control, name: 'imei' }));
  const isComplete = hasImeiShape(digits);

  // A typo shows with the last digit, while the sticker is still in view.
  useEffect(() => {
    if (isComplete) void trigger('imei');
  }, [digits, isComplete, trigger]);

  const refuse = (field: 'imei' | 'timeZone', message: string): void =>
    setError(field, { type: TRANSLATED, message });
  const add = handleSubmit((scale) => {
    if (addScale.isPending) return;
    const own = scales?.find(({ imei, role }) => imei === scale.imei && role === 'owner');
    if (own) return refuse('imei', t('scaleForm.imeiOwn', { name: own.name }));
    addScale.mutate(scale, {
      onSuccess: onAdded,
      onError(error) {
        const field = refusedField(error);
        if (field) refuse(field, errorText(error));
      },
    });
  });
  const takeScan = (imei: string): void => {
    setValue('imei', imei, { shouldDirty: true });
    setFocus('name');
  };

  const footer = (
    <>
      {!refusedField(addScale.error) && <ErrorNote error={addScale.error} />}
      <ActionButton
        label={t('titles.addScale')}
        disabled={!isOnline}
        busy={addScale.isPending}
        onPress={add}
      />
    </>
  );

  return (
    <Page form footer={footer}>
      <QrScanner onImei={takeScan} />
      <FormField
        control={control}
        name="imei"
        label={t('scaleForm.imei')}
        hint={t('scaleForm.imeiHint')}
        problem={t(isComplete ? 'scaleForm.imeiLuhn' : 'scaleForm.imeiShape')}
        inputMode="numeric"
        autoComplete="off"
        enterKeyHint="next"
        onSubmitEditing={() => setFocus('name')}
      />
      <FormField
        control={control}
        name="name"
        label={t('scaleForm.name')}
        problem={t('scaleForm.nameProblem', { max: MAX_NAME_LENGTH })}
        autoComplete="off"
        enterKeyHint="done"
      />
      <Controller
        control={control}
        name="parentScaleId"
        render={({ field }) => (
          <MainScalePicker value={field.value} onChange={field.onChange} disabled={!isOnline} />
        )}
      />
      <Controller
        control={control}
        name="timeZone"
        render={({ field, fieldState }) => (
          <TimeZonePicker
            value={field.value}
            onChange={field.onChange}
            disabled={!isOnline}
            isRefused={fieldState.invalid}
          />
        )}
      />
      <UnsavedGuard hasChanges={formState.isDirty} />
    </Page>
  );
}
