import { createHash, randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';

import type { Release } from '@beehive/core/api/firmware';
import { roundTo } from '@beehive/core/decimal';
import { addDays, DAY_MS } from '@beehive/core/time';
import { APIARY, type DayWeather, weatherOfDay } from '@beehive/simulator/hive/weather';

const FORECAST_DAYS = 7;
const FIRMWARE_PATH = '/firmware.bin';

export interface OutsideWorld {
  weatherUrl: string;
  release: Release;
  close(): void;
}

function wmoCode({ rainMm, sunshine }: DayWeather): number {
  if (rainMm > 0) return rainMm > 3 ? 63 : 53;
  return sunshine > 0.7 ? 0 : sunshine > 0.3 ? 2 : 3;
}

/** The weather that the simulated hives will really have, in Open-Meteo's form. */
function forecast(): object {
  const today = new Date().toLocaleDateString('sv', { timeZone: APIARY.timeZone });
  const time = Array.from({ length: FORECAST_DAYS }, (_, index) => addDays(today, index));
  const days = time.map((day) => weatherOfDay(Date.parse(day) / DAY_MS));
  const column = (figure: (day: DayWeather) => number): number[] =>
    days.map((day) => roundTo(figure(day), 1));
  return {
    made_up: true,
    daily: {
      time,
      weather_code: column(wmoCode),
      temperature_2m_max: column((day) => day.meanC + day.swingC),
      temperature_2m_min: column((day) => day.meanC - day.swingC),
      precipitation_sum: column((day) => day.rainMm),
      wind_speed_10m_max: column((day) => 20 - 12 * day.sunshine + day.rainMm),
    },
  };
}

/** Plays the weather provider and the maker's download site, on loopback. */
export async function startOutsideWorld(): Promise<OutsideWorld> {
  const image = randomBytes(64 * 1024);
  const server = createServer((request, response) => {
    response.end(request.url === FIRMWARE_PATH ? image : JSON.stringify(forecast()));
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const url = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
  return {
    weatherUrl: url,
    release: {
      version: '1.5.0',
      url: url + FIRMWARE_PATH,
      sha256: createHash('sha256').update(image).digest('hex'),
      notes: 'A made-up release, which the simulated scale downloads, checks and installs.',
    },
    close: () => server.close().closeAllConnections(),
  };
}
