import { afterAll, beforeEach, expect, onTestFinished, test } from 'vitest';

import { forecastSchema } from '@beehive/core/api/weather';
import { DAY_MS, MINUTE_MS } from '@beehive/core/time';

import { fetchForecast } from '../src/weather/openMeteo';
import { startTestServer } from './support/testServer';
import { answerWith, DAILY, startWeatherProvider } from './support/weatherProvider';

const provider = await startWeatherProvider();
const server = await startTestServer({ env: { WEATHER_URL: provider.url, MAPBOX_TOKEN: 'pk.test' } });
const user = await server.signIn();
afterAll(() => server.close().then(provider.close));

beforeEach(() => {
  server.clock.advance(DAY_MS);
  provider.requests.length = 0;
  provider.answer = answerWith({ daily: DAILY });
});

const PLACE = { lat: 46.35, lon: 14.15, timeZone: 'UTC' };

async function weatherAt(lat = 46.3412, lon = 14.1735) {
  const scale = await user.addScale({ timeZone: 'Europe/Ljubljana' });
  await scale.report([{ grossKg: 50, lat, lon }]);
  return () => user.get(`${scale.path}/weather`);
}

test('the forecast comes with its credit, keeping zeros and gaps apart', async () => {
  const { days, credit, madeUp } = forecastSchema.parse((await (await weatherAt())()).body);
  expect(days.map(Object.values)).toEqual([
    ['2026-06-10', 'clear', 11.3, 24.6, 0, 9.7],
    ['2026-06-11', 'showers', 0, 17.2, 12.4, 31.2],
    ['2026-06-12', null, null, null, null, null],
  ]);
  expect([credit?.url, madeUp]).toEqual(['https://open-meteo.com/', false]);
});

test('the provider learns only a rounded position', async () => {
  await (
    await weatherAt(-33.8688, 151.2093)
  )();
  expect(Object.fromEntries(provider.requests[0]!.searchParams)).toEqual({
    latitude: '-33.85',
    longitude: '151.2',
    timezone: 'Europe/Ljubljana',
    daily: 'weather_code,temperature_2m_max,temperature_2m_min,precipitation_sum,wind_speed_10m_max',
  });
});

test('neighbours share one request for an hour, but not past midnight', async () => {
  const [here, nextDoor] = [await weatherAt(), await weatherAt(46.349, 14.16)];
  const requestsAt = async (time: string) => {
    server.clock.set(`2026-06-20T${time}+02:00`);
    await Promise.all([here(), nextDoor(), here()]);
    return provider.requests.length;
  };
  expect([await requestsAt('22:30'), await requestsAt('23:29'), await requestsAt('23:31')]).toEqual([
    1, 1, 2,
  ]);
  server.clock.advance(30 * MINUTE_MS);
  await here();
  expect(provider.requests).toHaveLength(3);
});

test.each([
  ['refuses', answerWith({ error: true, reason: 'Too many requests' }, 429)],
  ['sends no days', answerWith({ daily: { time: [] } })],
  ['sends a web page', (response: any) => response.end('<html>')],
  ['hangs up', (response: any) => response.destroy()],
])('a provider that %s gives a plain error, which is not cached', async (_, answer) => {
  const weather = await weatherAt();
  provider.answer = answer;
  expect(await weather()).toMatchObject({ status: 502, body: { code: 'weather_unavailable' } });
  provider.answer = answerWith({ daily: DAILY });
  expect((await weather()).status).toBe(200);
});

test.each([
  ['never answers', () => {}],
  ['stalls half-way', (response: any) => response.write('{"daily":')],
])('a provider that %s is given up', async (_, answer) => {
  provider.answer = answer;
  await expect(fetchForecast(provider.url, PLACE, 50)).rejects.toMatchObject({ name: 'TimeoutError' });
});

test.each([
  ['/', '/v1/forecast'],
  ['/v1/', '/v1/forecast'],
  ['/v1/forecast', '/v1/forecast'],
  ['/meteo/v1/dwd-icon', '/meteo/v1/dwd-icon'],
])('the address %s is asked at %s, with its key', async (given, asked) => {
  await fetchForecast(`${provider.url}${given}?apikey=k`, PLACE, MINUTE_MS);
  expect(provider.requests.map((url) => [url.pathname, url.searchParams.get('apikey')])).toEqual([
    [asked, 'k'],
  ]);
});

test('a made-up forecast says so, and credits nobody', async () => {
  provider.answer = answerWith({ daily: DAILY, made_up: true });
  expect((await (await weatherAt())()).body).toMatchObject({ madeUp: true, credit: null });
});

test('a scale with no position asks nothing of the provider', async () => {
  const scale = await user.addScale();
  await scale.report([{ grossKg: 50, lat: 0, lon: 0 }]);
  expect((await user.get(`${scale.path}/weather`)).body.code).toBe('no_position');
  expect(provider.requests).toEqual([]);
});

test('only what the operator set is offered', async () => {
  const bare = await startTestServer();
  onTestFinished(bare.close);
  const keeper = await bare.signIn();
  const scale = await keeper.addScale();
  await scale.report([{ grossKg: 50, lat: 46, lon: 14 }]);
  expect((await keeper.get(`${scale.path}/weather`)).body.code).toBe('no_weather_provider');
  expect((await keeper.get('/map')).body).toEqual({ mapboxToken: null });
  expect((await user.get('/map')).body).toEqual({ mapboxToken: 'pk.test' });
});
