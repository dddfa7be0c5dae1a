import { forecastSchema, mapSettingsSchema } from '@beehive/core/api/weather';

import { asUser } from '../database/asUser';
import type { Feature } from '../feature';
import { ApiError } from '../http/errors';
import { idParams } from '../http/params';
import { readScale } from '../scales/listScales';
import { cachedForecasts } from './forecasts';

export const weather: Feature = (app, { database, clock, settings, log }) => {
  const forecastFor = settings.weatherUrl ? cachedForecasts(settings.weatherUrl, clock) : null;

  app.get(
    '/scales/:id/weather',
    {
      schema: {
        summary: "The forecast for the scale's latest position",
        params: idParams,
        response: { 200: forecastSchema },
      },
    },
    async ({ userId, params }) => {
      const { lastFix, timeZone, today } = await asUser(database, userId, (db) =>
        readScale(db, clock.now(), params.id),
      );
      if (!lastFix) throw new ApiError(409, 'no_position', 'The scale has not reported a position');
      if (!forecastFor)
        throw new ApiError(
          409,
          'no_weather_provider',
          'This server has no weather provider: set WEATHER_URL',
        );
      return forecastFor({ ...lastFix, timeZone }, today).catch((err: unknown) => {
        log.warn({ err }, 'WEATHER_URL gave no forecast');
        throw new ApiError(502, 'weather_unavailable', 'The weather provider gave no forecast; try again');
      });
    },
  );

  app.get(
    '/map',
    { schema: { summary: "The public token for the maps' tiles", response: { 200: mapSettingsSchema } } },
    () => ({ mapboxToken: settings.mapboxToken ?? null }),
  );
};
