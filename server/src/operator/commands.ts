import { existsSync } from 'node:fs';
import path from 'node:path';

import type { Command } from 'commander';

import { clusterIn, DataDirInUseError } from '../database/dataDir';
import type { Db } from '../database/database';
import { migrate } from '../database/migrate';
import { explainOpenFailure, openEngine } from '../database/open';
import { readSettings, type Settings, StartupError } from '../settings';
import { restore } from './backup';
import { askServer } from './controlPort';
import { readDeviceList } from './deviceList';
import { listTables, loadSnapshot, takeSnapshot } from './snapshot';
import { describeRows, type TaskName, TASKS } from './tasks';

function currentSettings(overrides: NodeJS.ProcessEnv = {}): Settings {
  return readSettings({ ...process.env, ...overrides }, false);
}

/** Opens the database as it stands, with no migration. */
async function using<Result>(settings: Settings, work: (db: Db) => Promise<Result>): Promise<Result> {
  const explained = (error: unknown): never => {
    throw explainOpenFailure(error, settings);
  };
  const database = await openEngine(settings).catch(explained);
  return work(database.db)
    .catch(explained)
    .finally(() => database.close());
}

/** With a wrong setting, or after a failed restore, a job would otherwise succeed on an empty database. */
async function usingExisting<Result>(settings: Settings, work: (db: Db) => Promise<Result>): Promise<Result> {
  const { databaseUrl, dataDir } = settings;
  const empty = new StartupError(
    `${databaseUrl ? 'DATABASE_URL: this database is empty' : `DATA_DIR: there is no database in ${dataDir}`}. Give this command the server's DATA_DIR or DATABASE_URL, or start the server once.`,
  );
  if (!databaseUrl && !existsSync(clusterIn(dataDir))) throw empty;
  return using(settings, async (db) => {
    if ((await listTables(db)).length === 0) throw empty;
    return work(db);
  });
}

async function runTask(name: TaskName, input: unknown): Promise<void> {
  const settings = currentSettings();
  const outcome = await usingExisting(settings, async (db) => {
    // A backup taken before an upgrade must still suit the earlier release.
    if (name !== 'backup') await migrate(db);
    return TASKS[name](db, input);
  }).catch((error: unknown) => {
    if (error instanceof DataDirInUseError) return askServer(settings.dataDir, name, input);
    throw error;
  });
  console.log(outcome);
}

async function moveToPostgres(url: string): Promise<void> {
  const target = currentSettings({ DATABASE_URL: url });
  if (!target.databaseUrl) throw new StartupError('The address must start with postgres://');
  const counts = await usingExisting({ ...target, databaseUrl: undefined }, (source) =>
    takeSnapshot(source, (parts) => using(target, (db) => loadSnapshot(db, parts))),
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
      const counts = await using(currentSettings(), (db) => restore(db, file));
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
