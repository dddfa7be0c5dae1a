import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { SHARE_CODE_LENGTH } from '@beehive/core/api/share';
import { ActionButton } from 'App/Components/ActionButton';
import { Page } from 'App/Components/Page';
import { Text } from 'App/Components/Text';
import { TextField } from 'App/Components/TextField';
import { useOnline } from 'App/Hooks/useOnline';
import { errorText } from 'App/Locales/errorText';
import type { ScreenProps } from 'App/Navigation/routes';
import { useRedeemCode } from 'App/Queries/sharing';

export function RedeemCodeScreen({ navigation }: ScreenProps<'RedeemCode'>): ReactElement {
  const { t } = useTranslation();
  const isOnline = useOnline();
  const redeem = useRedeemCode();
  const [code, setCode] = useState('');
  const canRedeem = isOnline && code.trim() !== '';

  const submit = (): void => {
    if (canRedeem && !redeem.isPending)
      redeem.mutate(code, { onSuccess: () => navigation.popTo('ScaleList') });
  };

  return (
    <Page
      form
      footer={
        <ActionButton
          label={t('redeem.submit')}
          disabled={!canRedeem}
          busy={redeem.isPending}
          onPress={submit}
        />
      }
    >
      <Text>{t('redeem.intro')}</Text>
      <TextField
        label={t('redeem.code')}
        hint={t('redeem.hint', { length: SHARE_CODE_LENGTH })}
        error={redeem.error && redeem.variables === code ? errorText(redeem.error) : undefined}
        value={code}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        keyboardType="ascii-capable"
        enterKeyHint="go"
        onChangeText={setCode}
        onSubmitEditing={submit}
      />
    </Page>
  );
}
