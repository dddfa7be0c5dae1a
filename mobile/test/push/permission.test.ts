import { renderHook } from '@testing-library/react-native';
import { NativeModules } from 'react-native';

import { usePermissionRequest } from 'App/Screens/Alerts/usePermissionRequest';

jest.mock('App/Queries/scales', () => ({ useScales: () => ({ data: [{}] }) }));

test('the permission is asked for once, though the app is in front again before the answer comes', async () => {
  jest.useFakeTimers();
  const { requestPermission } = NativeModules.NotifeeApiModule;
  requestPermission.mockReturnValue(new Promise(() => {}));

  const { rerender } = renderHook(usePermissionRequest, { initialProps: false });
  for (const isInFront of [true, false, true]) {
    rerender(isInFront);
    await jest.advanceTimersByTimeAsync(0);
  }
  expect(requestPermission).toHaveBeenCalledTimes(1);
});
