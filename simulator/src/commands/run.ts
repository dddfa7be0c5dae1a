import { createInterface } from 'node:readline';

import { Command } from 'commander';

import { typedNumber } from '@beehive/core/api/fields';
import { parseDecimal, toKg } from '@beehive/core/decimal';
import { formatterFor } from '@beehive/core/format';
import { DAY_MS, MINUTE_MS, SECOND_MS } from '@beehive/core/time';

import { ServerError } from '../client';
import { keepReporting } from '../gsm/keepReporting';
import { type Exchange, Modem } from '../gsm/modem';
import { EVENT_TYPES } from '../hive/events';
import { MEMORY_MS, SimulatedScale } from '../scale';
import { checkedBy, openTarget, type TargetOptions, withTargetOptions } from './target';

interface RunOptions extends TargetOptions {
  every: number;
  history: number;
}

const PROMPT = `Type ${EVENT_TYPES.join(', ')} (each with its minutes, if you like), fail-update or quit.`;

function describe({ latest, stored, rejected, commands, firmwareUpdate }: Exchange): string {
  return [
    latest && `${formatterFor('en').number(toKg(latest.grossG), 3)} kg`,
    `${stored} stored`,
    rejected[0] && `${rejected.length} rejected (${rejected[0].reason})`,
    ...commands.map(({ type }) => `received ${type}`),
    firmwareUpdate && `firmware: ${firmwareUpdate.error ?? firmwareUpdate.state}`,
  ]
    .filter(Boolean)
    .join(', ');
}

function printOutcome(outcome: Exchange | ServerError | null, scale: SimulatedScale): void {
  // A wrong key will not mend, but a server that is down or busy may.
  if (outcome instanceof ServerError && outcome.status === 401) throw outcome;
  const news =
    outcome === null || outcome instanceof ServerError
      ? `${outcome?.message ?? 'No coverage.'} The readings wait in memory.`
      : describe(outcome);
  console.log(`${new Date(scale.clock()).toISOString()}  ${news}${scale.sirenOn ? ' (siren on)' : ''}`);
}

/** Does what was typed, and returns the answer. */
function obey(typed: string, scale: SimulatedScale, modem: Modem): string {
  if (typed === 'fail-update') {
    modem.failNextUpdate = true;
    return 'The next firmware update will fail.';
  }
  const [word, length, ...rest] = typed.split(/\s+/);
  const type = EVENT_TYPES.find((candidate) => candidate === word);
  const minutes = length === undefined ? undefined : parseDecimal(length);
  if (!type || minutes === null || (minutes ?? 0) < 0 || rest.length > 0) return PROMPT;
  scale.start(type, minutes && minutes * MINUTE_MS);
  return `The ${type} has begun.`;
}

async function runScale(options: RunOptions): Promise<void> {
  const target = await openTarget(options, 'Simulated hive');
  const installedAt = Date.now() - options.history * DAY_MS - SECOND_MS;
  const scale = new SimulatedScale({ imei: target.imei, clock: Date.now, installedAt });
  const modem = new Modem(scale, target);
  const stop = new AbortController();

  console.log(PROMPT);
  const keyboard = createInterface({ input: process.stdin }).on('line', (line) => {
    const typed = line.trim().toLowerCase();
    if (typed === 'quit') stop.abort();
    else console.log(obey(typed, scale, modem));
  });
  try {
    await keepReporting(scale, modem, {
      everyMs: options.every * SECOND_MS,
      signal: stop.signal,
      onReport: (outcome) => printOutcome(outcome, scale),
    });
  } finally {
    keyboard.close();
  }
}

export const runCommand = withTargetOptions(new Command('run'))
  .description('run a scale live, and type events as it goes')
  .option('--every <seconds>', 'how often it reports', checkedBy(typedNumber({ min: 1, max: 86_400 }, 0)), 10)
  .option(
    '--history <days>',
    'how many past days it sends first',
    checkedBy(typedNumber({ min: 0, max: MEMORY_MS / DAY_MS }, 0)),
    7,
  )
  .action(runScale);
