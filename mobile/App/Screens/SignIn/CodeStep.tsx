import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { verifySchema } from '@beehive/core/api/account';
import { SIGN_IN_CODE_MINUTES } from '@beehive/core/limits';
import { ActionButton } from 'App/Components/ActionButton';
import { FormField } from 'App/Components/FormField';
import { Stack } from 'App/Components/Layout';
import { Notice } from 'App/Components/Notice';
import { ErrorNote } from 'App/Components/States';
import { Text } from 'App/Components/Text';
import { useRequestCode, useVerifyCode } from 'App/Queries/account';

interface CodeStepProps {
  email: string;
  onBack: () => void;
}

const formSchema = verifySchema.pick({ code: true });

export function CodeStep({ email, onBack }: CodeStepProps): ReactElement {
  const { t } = useTranslation();
  const verifyCode = useVerifyCode(email);
  const requestCode = useRequestCode();
  const { control, handleSubmit, reset } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { code: '' },
  });

  const verify = handleSubmit(({ code }) => {
    if (verifyCode.isPending) return;
    requestCode.reset();
    verifyCode.mutate(code);
  });
  const resend = (): void => {
    verifyCode.reset();
    requestCode.mutate(email, { onSuccess: () => reset() });
  };

  return (
    <>
      <Text tone="muted" align="center">
        {t('signIn.sent', { email, minutes: SIGN_IN_CODE_MINUTES })}
      </Text>
      <FormField
        control={control}
        name="code"
        label={t('signIn.code')}
        problem={t('signIn.codeProblem')}
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        enterKeyHint="done"
        onSubmitEditing={() => void verify()}
      />
      <ErrorNote error={verifyCode.error ?? requestCode.error} />
      {requestCode.isSuccess && (
        <Notice icon="check-circle-outline" tone="gain">
          {t('signIn.resent')}
        </Notice>
      )}
      <Stack>
        <ActionButton label={t('signIn.verify')} busy={verifyCode.isPending} onPress={verify} />
        <ActionButton
          label={t('signIn.resend')}
          kind="secondary"
          busy={requestCode.isPending}
          onPress={resend}
        />
        <ActionButton label={t('signIn.otherEmail')} kind="plain" onPress={onBack} />
      </Stack>
    </>
  );
}
