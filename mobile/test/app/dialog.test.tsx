import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Modal, Platform } from 'react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';
import { ThemeProvider } from 'styled-components/native';

import { ConfirmRow } from 'App/Components/ConfirmRow';
import 'App/Locales';
import { lightTheme } from 'App/Theme';

const finishFading = () => act(() => jest.advanceTimersByTimeAsync(1000));

beforeAll(() => jest.useFakeTimers());

test.each([
  ['Yes', 1],
  ['Cancel', 0],
])(
  'after %s, an action that closes the screen runs %i times, once the modal has gone',
  async (answer, runs) => {
    const mutate = jest.fn(() => expect(screen.queryByText('Sure?')).toBeNull());
    render(
      <ThemeProvider theme={lightTheme}>
        <SafeAreaInsetsContext value={{ top: 0, right: 0, bottom: 0, left: 0 }}>
          <ConfirmRow
            title="Remove"
            action={{ mutate, reset() {} } as any}
            dialog={{ title: 'Sure?', message: 'For good', confirmLabel: 'Yes' }}
          />
        </SafeAreaInsetsContext>
      </ThemeProvider>,
    );
    fireEvent.press(screen.getByText('Remove'));
    await finishFading();

    fireEvent.press(screen.getByText(answer));
    expect(mutate).not.toHaveBeenCalled();
    await finishFading();
    if (Platform.OS === 'ios') {
      expect(mutate).not.toHaveBeenCalled();
      act(() => screen.UNSAFE_getByType(Modal).props.onDismiss());
    }
    await finishFading();

    expect(mutate).toHaveBeenCalledTimes(runs);
    expect(screen.queryByText('Sure?')).toBeNull();
  },
);
