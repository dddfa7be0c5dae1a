import { accounts } from './accounts/feature';
import { alerts } from './alerts/feature';
import { delivery } from './delivery/feature';
import type { Feature } from './feature';
import { firmware } from './firmware/feature';
import { history } from './history/feature';
import { health } from './http/health';
import { ingest } from './ingest/feature';
import { operator } from './operator/feature';
import { scales } from './scales/feature';
import { sharing } from './sharing/feature';
import { weather } from './weather/feature';

// Alerts stand before delivery so that one turn of the jobs both raises and sends.
export const FEATURES: Feature[] = [
  health,
  accounts,
  scales,
  ingest,
  history,
  alerts,
  delivery,
  sharing,
  weather,
  firmware,
  operator,
];
