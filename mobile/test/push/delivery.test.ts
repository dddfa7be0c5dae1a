import { AxiosError } from 'axios';
import { AppRegistry, DeviceEventEmitter, NativeModules, Platform } from 'react-native';

import { i18n } from 'App/Locales';
import { useTapped } from 'App/Services/Push/SystemNotifier';
import { listenForChecks } from 'App/Services/Push/backgroundCheck';
import { localChannel } from 'App/Services/Push/localChannel';
import { listenForTaps } from 'App/Services/Push/notifier';
import { createSocketChannel, SILENCE_LIMIT_MS } from 'App/Services/Push/socketChannel';
import { http } from 'App/Services/http';
import { chooseServer, endSession, startSession, useSession } from 'App/Services/session';

import { moveAppTo, tapNotification } from '../support/system';

// Only the network is scripted here, on a virtual clock. The Chromium tests use the real server.
let stream: any[];
let isDown: boolean;
let language: string | undefined;
let received: string[];
let stop: () => void;

const pass = (ms = 0) => jest.advanceTimersByTimeAsync(ms);
const { connect, close } = NativeModules.WebSocketModule;
const { createChannels, displayNotification, getInitialNotification } = NativeModules.NotifeeApiModule;
const shown = () => displayNotification.mock.calls.map(([notification]) => notification);
const pageAfter = (after: number) => ({ items: stream.slice(after), cursor: stream.length, more: false });

function add(title: string, type = 'low_battery') {
  stream.push({ id: title, type, scaleId: 'hive', title, body: 'Hive <2>', cursor: stream.length + 1 });
}

http.defaults.adapter = async (config): Promise<any> => {
  const data = {
    '/devices': { cursor: stream.length },
    '/notifications': pageAfter(config.params?.after),
    '/me': language && { language },
  }[config.url];
  if (isDown || !data) throw new AxiosError('Network Error', 'ERR_NETWORK', config);
  return { status: 200, data, config, headers: {} };
};

/** Sends the newest socket everything after the cursor that it opened with. */
function sendFrame() {
  const [url, , , id] = connect.mock.lastCall;
  const data = JSON.stringify(pageAfter(Number(url.split('after=')[1])));
  DeviceEventEmitter.emit('websocketMessage', { id, type: 'text', data });
  return pass();
}

/** As after a launch: nothing in memory but what storage holds. */
const launch = () => startSession({ userId: '7f1d6a3e-0c1b-4f5a-9a52-6b7c8d9e0f10', token: 'secret' });

function listen() {
  stop = createSocketChannel(useSession.getState().session).onMessage(async (messages) => {
    received.push(...messages.map(({ title }) => title));
  });
  return pass();
}

/** As in a launch with no screen: Android runs the headless task, and iOS sends an event. */
async function checkInBackground() {
  NativeModules.RNBackgroundFetch.finish.mockClear();
  const register = jest.spyOn(AppRegistry, 'registerHeadlessTask').mockImplementation(() => {});
  const task = { taskId: 'task', timeout: false };
  listenForChecks();
  if (Platform.OS === 'android') await register.mock.lastCall[1]()(task);
  else DeviceEventEmitter.emit('fetch', task);
  await pass();
  expect(NativeModules.RNBackgroundFetch.finish).toHaveBeenLastCalledWith('task');
}

beforeEach(async () => {
  jest.useFakeTimers();
  jest.clearAllMocks();
  [stream, received, isDown, language] = [[], [], false, 'en'];
  await i18n.changeLanguage('en');
  useSession.setState({ isRestored: true });
  chooseServer('https://hives.example');
  await launch();
  add('old');
  await listen();
});

afterEach(async () => {
  stop();
  await endSession('requested');
});

test('a new phone starts after the old pushes, and keeps its token out of the address', () => {
  expect(connect.mock.lastCall.slice(0, 2)).toEqual([
    'wss://hives.example/push?after=1',
    ['beehive.v1', 'secret'],
  ]);
});

test('a lost socket is opened again, with no gap and no repeat', async () => {
  add('first');
  await sendFrame();
  isDown = true;
  DeviceEventEmitter.emit('websocketFailed', { id: connect.mock.lastCall[3], message: 'reset' });
  add('missed');
  await pass(600_000);
  isDown = false;
  await pass(30_000);
  await sendFrame();
  expect(connect).toHaveBeenCalledTimes(2);
  expect(received).toEqual(['first', 'missed']);
});

test('a socket that goes silent is replaced', async () => {
  await pass(SILENCE_LIMIT_MS);
  expect([close.mock.calls.length, connect.mock.calls.length]).toEqual([1, 2]);
});

test('a closed app shows what it missed, and the socket does not repeat it', async () => {
  stop();
  await launch();
  add('loss', 'sudden_loss');
  await checkInBackground();
  await listen();
  await sendFrame();

  expect(shown()).toMatchObject([
    Platform.OS === 'android'
      ? { title: 'loss', body: 'Hive &#60;2&#62;', android: { channelId: 'urgent' } }
      : { title: 'loss', body: 'Hive <2>', ios: { sound: 'default' } },
  ]);
  expect(received).toEqual([]);
});

test('a check that fails leaves the pushes for the next', async () => {
  add('battery');
  isDown = true;
  await checkInBackground();
  isDown = false;
  await checkInBackground();
  expect(shown()).toMatchObject([{ title: 'battery' }]);
});

test('a flood becomes five notifications, with the urgent one on top', async () => {
  add('theft', 'moved');
  for (let count = 0; count < 30; count++) add(`report ${count}`, 'evening_report');
  await checkInBackground();
  expect(shown().map(({ title }) => title)).toEqual([
    '27 more notifications',
    'report 27',
    'report 28',
    'report 29',
    'theft',
  ]);
});

test.each([
  ['de', '2 weitere Benachrichtigungen', 'Dringende Alarme'],
  [undefined, '2 more notifications', 'Urgent alerts'],
])(
  "on an English phone, a check that reads the account's language as %s shows %j",
  async (given, summary, channel) => {
    language = given;
    for (let count = 0; count < 6; count++) add(`battery ${count}`);
    await checkInBackground();
    expect(shown()[0].title).toBe(summary);
    expect(createChannels.mock.lastCall?.[0][0].name).toBe(Platform.OS === 'android' ? channel : undefined);
  },
);

test('the tap that starts the app is acted on once', async () => {
  add('theft', 'moved');
  await checkInBackground();
  const [notification] = shown();
  getInitialNotification.mockResolvedValue({ notification });
  listenForTaps();
  moveAppTo('active');
  await pass();
  expect(useTapped.getState().notice).toMatchObject({ type: 'moved', scaleId: 'hive' });

  useTapped.setState({ notice: null });
  tapNotification(notification);
  expect(useTapped.getState().notice).toBeNull();
});

test('signing out stops the socket and the checks', async () => {
  await endSession('requested');
  expect(NativeModules.RNBackgroundFetch.stop).toHaveBeenCalled();
  add('late');
  await sendFrame();
  await checkInBackground();
  expect([...received, ...shown()]).toEqual([]);
});

test('the local channel emits a test alert', async () => {
  const handler = jest.fn(async () => {});
  const stopLocal = localChannel.onMessage(handler);
  await localChannel.emitTestAlert();
  stopLocal();
  await localChannel.emitTestAlert();
  expect(handler.mock.calls).toMatchObject([[[{ type: 'test', title: 'Test alert' }]]]);
});
