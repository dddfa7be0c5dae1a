import type { Feature } from '../feature';
import { prefs } from './prefs';
import { routes } from './routes';
import { senders } from './senders';
import { pushSocket } from './socket';

export const delivery: Feature = async (app, context) => {
  for (const part of [prefs, routes, pushSocket, senders]) await part(app, context);
};
