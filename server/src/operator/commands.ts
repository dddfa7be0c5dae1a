import { existsSync } from 'node:fs';
import path from 'node:path';

import type { Command } from 'commander';

import { clusterIn, DataDirInUseError } from '../database/dataDir';
import type { Database, Db } from '../database/database';
import { explainOpenFailure, openDatabase, openEngine } from '../database/open';
import { readSettings, type Settings, StartupError } from '../settings';
import { restore } from './backup';
import { askServer } from './controlPort';
import { readDeviceList } from './deviceList';
import { loadSnapshot, type RowCounts, takeSnapshot } from './snapshot';
import { describeRows, type TaskName, TASKS } from './tasks';

function currentSettings(overrides: NodeJS.ProcessEnv = {}): Settings {
  return readSettings({ ...process.env, ...overrides }, false);
}

function using<Result>(database: Database, work: (db: Db) => Promise<Result>): Promise<Result> {
  return work(database.db).finally(() => database.close());
}

/** Run from the wrong folder, a job would otherwise succeed on a new, empty database. */
async function openExisting(settings: Settings): Promise<Database> {
  if (settings.databaseUrl || existsSync(clusterIn(settings.dataDir))) return openDatabase(settings);
  throw new StartupError(
    `DATA_DIR: there is no database in ${settings.dataDir}. Give this command the server's DATA_DIR or DATABASE_URL, or start the server once.`,
  );
}

async function fillNew(settings: Settings, fill: (db: Db) => Promise<RowCounts>): Promise<RowCounts> {
  try {
    return await using(await openEngine(settings), fill);
  } catch (error) {
    throw explainOpenFailure(error, settings);
  }
}

async function runTask(name: TaskName, input: unknown): Promise<void> {
  const settings = currentSettings();
  const outcome = await openExisting(settings).then(
    (database) => using(database, (db) => TASKS[name](db, input)),
    (error: unknown) => {
      if (error instanceof DataDirInUseError) return askServer(settings.dataDir, name, input);
      throw error;
    },
  );
  console.log(outcome);
}

async function moveToPostgres(url: string): Promise<void> {
  const target = currentSettings({ DATABASE_URL: url });
  if (!target.databaseUrl) throw new StartupError('The address must start with postgres://');
  const counts = await using(await openExisting({ ...target, databaseUrl: undefined }), (source) =>
    takeSnapshot(source, (parts) => fillNew(target, (db) => loadSnapshot(db, parts))),
  );
  console.log(
    `Copied ${describeRows(counts)}. Start the server with DATABASE_URL set to that address.\n${target.dataDir} is unchanged.`,
  );
}

export function addOperatorCommands(program: Command): void {
  program
    .command('backup')
    .description('write the whole database to one new file; the server may be running')
    .argument('<file>', 'such as hives.backup')
    .action((file: string) => runTask('backup', path.resolve(file)));

  program
    .command('restore')
    .description('fill a new DATA_DIR, or a new database at DATABASE_URL, from a backup')
    .argument('<file>', 'made by the backup command')
    .action(async (file: string) => {
      const counts = await fillNew(currentSettings(), (db) => restore(db, file));
      console.log(`Restored ${describeRows(counts)}.`);
    });

  program
    .command('move-to-postgres')
    .description('copy the database in DATA_DIR to a new PostgreSQL database; stop the server first')
    .argument('<url>', 'such as postgres://beehive@localhost/beehive')
    .action(moveToPostgres);

  program
    .command('register-key')
    .description("register a maker's key for one scale")
    .argument('<imei>')
    .argument('<key>', 'the key that the scale reports with')
    .action((imei: string, deviceKey: string) => runTask('registerKeys', { imei, deviceKey }));

  program
    .command('register-keys')
    .description("register a maker's keys for many scales, all or none")
    .argument('<csv>', 'a file with the columns imei and deviceKey')
    .action(async (file: string) => runTask('registerKeys', await readDeviceList(file)));

  program
    .command('free-imei')
    .description('show who has an IMEI, and with --yes take it from them')
    .argument('<imei>')
    .option('--yes', 'remove that scale and its readings for good', false)
    .action((imei: string, { yes }: { yes: boolean }) => runTask('freeImei', { imei, yes }));

  program
    .command('publish-firmware')
    .description('offer a release to scales with an older version; publishing it again corrects it')
    .argument('<version>', 'such as 1.5.0')
    .requiredOption('--url <url>', 'where scales download the image')
    .requiredOption('--sha256 <hex>', "the image's checksum")
    .option('--notes <text>', 'what is new')
    .action((version: string, options: object) => runTask('publishFirmware', { version, ...options }));

  program
    .command('send-news')
    .description('send a message to everyone who has switched news on')
    .requiredOption('--title <text>')
    .requiredOption('--body <text>')
    .action((news: object) => runTask('sendNews', news));
}
