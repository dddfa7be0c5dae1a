import { readFile } from 'node:fs/promises';
import { parse as parsePath, resolve } from 'node:path';

import { Command } from 'commander';

import { formatterFor } from '@beehive/core/format';

import { InputError } from '../inputError';
import { readRecording, type Recording } from '../replay/recording';
import { replay, type ReplayResult } from '../replay/replay';
import type { TimeOptions } from '../replay/times';
import { openTarget, type Target, type TargetOptions, withTargetOptions } from './target';

const LINES_NAMED_PER_SENSOR = 5;

const format = formatterFor('en');
const count = (value: number): string => format.number(value, 0);

function printSummary({ stored, duplicates, rejected }: ReplayResult, recording: Recording): void {
  for (const { line, reason } of rejected) console.log(`Rejected line ${line}: ${reason}`);
  for (const [column, lines] of recording.faultyValues) {
    const more = lines.length - LINES_NAMED_PER_SENSOR;
    const named =
      lines.slice(0, LINES_NAMED_PER_SENSOR).join(', ') + (more > 0 ? ` and ${count(more)} more` : '');
    console.log(`Kept the weight but not the faulty ${column} of line ${named}`);
  }
  if (recording.unusedColumns.length > 0)
    console.log(`Columns not used: ${recording.unusedColumns.join(', ')}`);
  console.log(
    `${count(stored)} stored, ${count(duplicates)} already there, ${count(rejected.length)} rejected`,
  );
}

async function printLosses({ beekeeper, imei }: Target, { readings }: Recording): Promise<void> {
  const scale = (await beekeeper?.scales())?.find((candidate) => candidate.imei === imei);
  if (!beekeeper || !scale)
    return console.log("To have the losses listed, add the owner's --email or --token.");

  const [from = 0, to = 0] = [readings[0]?.at, readings.at(-1)?.at];
  const losses = (await beekeeper.alerts(scale.id))
    .filter((alert) => alert.type === 'sudden_loss' || alert.type === 'gradual_loss')
    .filter(({ payload }) => Date.parse(payload.measuredAt) >= from && Date.parse(payload.measuredAt) <= to)
    .sort((a, b) => a.payload.measuredAt.localeCompare(b.payload.measuredAt));
  console.log(`Losses raised: ${count(losses.length)}`);
  for (const { type, payload, resolvedAt } of losses) {
    const size = `${format.number(payload.lossKg)} kg in ${count(payload.minutes)} min`;
    console.log(`  ${payload.measuredAt}  ${type}  ${size}${resolvedAt ? ', resolved' : ''}`);
  }
}

async function replayFile(path: string, options: TargetOptions & TimeOptions): Promise<void> {
  // `npm run` moves to the repository's root, and leaves the folder that it was called from in INIT_CWD.
  const file = await readFile(resolve(process.env.INIT_CWD ?? '', path)).catch((error: Error) => {
    throw new InputError(`Can't read ${path}: ${error.message}`);
  });
  const recording = readRecording(file, options);
  const target = await openTarget(options, parsePath(path).name);
  const result = await replay(recording, target, (sent) =>
    console.error(`Sent ${count(sent)} of ${count(recording.readings.length)}`),
  );
  printSummary(result, recording);
  if (result.stored + result.duplicates === 0) throw new InputError('Every row was rejected.');
  await printLosses(target, recording);
  console.log(`See it at ${target.serverUrl}/app/`);
}

export const replayCommand = withTargetOptions(new Command('replay'))
  .description("send a CSV in the export's columns as a scale's readings")
  .argument('<file>', 'needs the columns measuredAt and grossKg')
  .option('--time-format <format>', 'how times are written if not in ISO 8601, like "dd.MM.yyyy HH:mm"')
  .action(replayFile);
