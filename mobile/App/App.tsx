import type { ReactElement } from 'react';
import { I18nextProvider } from 'react-i18next';
import { useColorScheme } from 'react-native';
import { MenuProvider } from 'react-native-popup-menu';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { ThemeProvider } from 'styled-components/native';

import { InputProvider } from 'App/Components/InputProvider';
import { i18n } from 'App/Locales';
import { ScreenStacks } from 'App/Navigation/ScreenStacks';
import { AccountCacheProvider } from 'App/Queries/AccountCacheProvider';
import { darkTheme, lightTheme } from 'App/Theme';

export function App(): ReactElement {
  const theme = useColorScheme() === 'dark' ? darkTheme : lightTheme;

  return (
    <I18nextProvider i18n={i18n}>
      <ThemeProvider theme={theme}>
        <SafeAreaProvider>
          <InputProvider>
            <MenuProvider backHandler>
              <AccountCacheProvider>
                <ScreenStacks />
              </AccountCacheProvider>
            </MenuProvider>
          </InputProvider>
        </SafeAreaProvider>
      </ThemeProvider>
    </I18nextProvider>
  );
}
