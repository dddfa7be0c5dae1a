import { once } from 'node:events';
import { createServer, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';

export const DAILY = {
  time: ['2026-06-10', '2026-06-11', '2026-06-12'],
  weather_code: [0, 81, null],
  temperature_2m_max: [24.6, 17.2, null],
  temperature_2m_min: [11.3, 0, null],
  precipitation_sum: [0, 12.4, null],
  wind_speed_10m_max: [9.7, 31.2, null],
};

export const answerWith =
  (body: unknown, status = 200) =>
  (response: ServerResponse) =>
    void response.writeHead(status).end(JSON.stringify(body));

/** Answers in Open-Meteo's documented form, or as a test sets `answer`. */
export async function startWeatherProvider() {
  const server = createServer((request, response) => {
    provider.requests.push(new URL(request.url!, provider.url));
    provider.answer(response);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const provider = {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    requests: [] as URL[],
    answer: answerWith({ daily: DAILY }) as (response: ServerResponse) => void,
    close() {
      server.closeAllConnections();
      server.close();
    },
  };
  return provider;
}
