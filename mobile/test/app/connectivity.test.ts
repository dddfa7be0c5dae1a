import { focusManager } from '@tanstack/react-query';

import { watchConnectivity } from 'App/Services/connectivity';

import { moveAppTo } from '../support/system';

test('an app that was swiped away and opened again counts as in front, so its readings refresh', () => {
  const stop = watchConnectivity('http://127.0.0.1');
  moveAppTo('background');
  expect(focusManager.isFocused()).toBe(false);
  stop();

  moveAppTo('active');
  watchConnectivity('http://127.0.0.1')();
  expect(focusManager.isFocused()).toBe(true);
});
