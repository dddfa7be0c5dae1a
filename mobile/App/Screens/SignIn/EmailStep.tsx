import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactElement, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { emailSchema } from '@beehive/core/api/account';
import { ActionButton } from 'App/Components/ActionButton';
import { FormField } from 'App/Components/FormField';
import { Notice } from 'App/Components/Notice';
import { ErrorNote } from 'App/Components/States';
import { Text } from 'App/Components/Text';
import { CAN_CHANGE_SERVER } from 'App/Config/server';
import { useRequestCode } from 'App/Queries/account';
import { chooseServer, useSession } from 'App/Services/session';

import { serverAddressSchema } from './serverAddress';

interface EmailStepProps {
  initialEmail: string;
  onSent: (email: string) => void;
}

const formSchema = z.object({
  email: emailSchema,
  server: CAN_CHANGE_SERVER ? serverAddressSchema : z.string(),
});

export function EmailStep({ initialEmail, onSent }: EmailStepProps): ReactElement {
  const { t } = useTranslation();
  const { serverUrl, signOutReason } = useSession();
  const requestCode = useRequestCode();
  const [showsServer, setShowsServer] = useState(serverUrl === '');
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { email: initialEmail, server: serverUrl },
  });

  const send = handleSubmit(
    ({ email, server }) => {
      if (requestCode.isPending) return;
      chooseServer(server);
      requestCode.mutate(email, { onSuccess: () => onSent(email) });
    },
    (errors) => errors.server && setShowsServer(true),
  );

  const input = { control, autoCapitalize: 'none', autoCorrect: false, enterKeyHint: 'send' } as const;

  return (
    <>
      {signOutReason && signOutReason !== 'requested' ? (
        <Notice icon="information-outline" tone="text">
          {t(`signIn.${signOutReason}`)}
        </Notice>
      ) : (
        <Text tone="muted" align="center">
          {t('signIn.intro')}
        </Text>
      )}
      <FormField
        {...input}
        name="email"
        label={t('signIn.email')}
        problem={t('signIn.emailProblem')}
        inputMode="email"
        autoComplete="email"
        onSubmitEditing={() => void send()}
      />
      {showsServer && (
        <FormField
          {...input}
          name="server"
          label={t('signIn.server')}
          hint={t('signIn.serverHint')}
          problem={t('signIn.serverProblem')}
          inputMode="url"
          onSubmitEditing={() => void send()}
        />
      )}
      <ErrorNote error={requestCode.error} />
      <ActionButton
        label={t(requestCode.error ? 'common.retry' : 'signIn.send')}
        busy={requestCode.isPending}
        onPress={send}
      />
      {CAN_CHANGE_SERVER && !showsServer && (
        <ActionButton
          label={t('signIn.changeServer', { address: serverUrl })}
          kind="plain"
          onPress={() => setShowsServer(true)}
        />
      )}
    </>
  );
}
