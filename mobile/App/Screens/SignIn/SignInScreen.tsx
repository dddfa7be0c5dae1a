import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { styled } from 'styled-components/native';

import { Icon } from 'App/Components/Icon';
import { Page } from 'App/Components/Page';
import { Text } from 'App/Components/Text';
import { space } from 'App/Theme';

import { CodeStep } from './CodeStep';
import { EmailStep } from './EmailStep';

const Emblem = styled.View`
  align-items: center;
  gap: ${space.s}px;
  padding-top: ${space.l}px;
`;

export function SignInScreen(): ReactElement {
  const { t } = useTranslation();
  const [{ email, isSent }, setStep] = useState({ email: '', isSent: false });

  return (
    <Page form>
      <Emblem>
        <Icon name="beehive-outline" size={88} tone="hive" />
        <Text variant="heading" role="heading" aria-level={2}>
          {t('titles.signIn')}
        </Text>
      </Emblem>
      {isSent ? (
        <CodeStep email={email} onBack={() => setStep({ email, isSent: false })} />
      ) : (
        <EmailStep initialEmail={email} onSent={(sentTo) => setStep({ email: sentTo, isSent: true })} />
      )}
    </Page>
  );
}
