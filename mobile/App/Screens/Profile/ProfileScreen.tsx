import { useMutation } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { LANGUAGE_NAMES, LANGUAGES } from '@beehive/core/languages';
import { ConfirmRow } from 'App/Components/ConfirmRow';
import { Page } from 'App/Components/Page';
import { Panel } from 'App/Components/Panel';
import { Picker } from 'App/Components/Picker';
import { QueryState } from 'App/Components/States';
import { Text } from 'App/Components/Text';
import { TextField } from 'App/Components/TextField';
import { useOnline } from 'App/Hooks/useOnline';
import { errorText } from 'App/Locales/errorText';
import { useAccount, useChangeLanguage, useDeleteAccount } from 'App/Queries/account';
import { signOut } from 'App/Services/signOut';

const DELETE_WORD = 'DELETE';
const LANGUAGE_OPTIONS = LANGUAGES.map((value) => ({ value, label: LANGUAGE_NAMES[value] }));

export function ProfileScreen(): ReactElement {
  const { t } = useTranslation();
  const isOnline = useOnline();
  const account = useAccount();
  const languageChange = useChangeLanguage();
  const signingOut = useMutation({ mutationFn: signOut });
  const deletion = useDeleteAccount();
  const [typedWord, setTypedWord] = useState('');

  return (
    <Page>
      <QueryState query={account}>
        {({ email, language }) => (
          <>
            <Panel label={t('profile.signedInAs')}>
              <Text selectable>{email}</Text>
            </Panel>
            <Picker
              label={t('profile.language')}
              hint={t('profile.languageHint')}
              error={languageChange.error ? errorText(languageChange.error) : undefined}
              options={LANGUAGE_OPTIONS}
              value={languageChange.isPending ? languageChange.variables : language}
              onChange={languageChange.mutate}
              disabled={!isOnline || languageChange.isPending}
            />
          </>
        )}
      </QueryState>
      <View>
        <ConfirmRow
          icon="logout"
          title={t('profile.signOut')}
          action={signingOut}
          dialog={{
            title: t('profile.signOutTitle'),
            message: t('profile.signOutMessage'),
            confirmLabel: t('profile.signOut'),
          }}
        />
        <ConfirmRow
          icon="delete-outline"
          title={t('profile.delete')}
          disabled={!isOnline}
          action={deletion}
          onOpen={() => setTypedWord('')}
          dialog={{
            title: t('profile.deleteTitle'),
            message: t('profile.deleteMessage'),
            confirmLabel: t('profile.deleteConfirm'),
            confirmDisabled: typedWord.trim().toUpperCase() !== DELETE_WORD,
            danger: true,
            children: (
              <TextField
                label={t('profile.deletePrompt', { word: DELETE_WORD })}
                value={typedWord}
                onChangeText={setTypedWord}
                autoCapitalize="characters"
                autoCorrect={false}
              />
            ),
          }}
        />
      </View>
    </Page>
  );
}
