import type { Settings } from '../settings';
import type { Database } from './database';
import { openEmbedded, openInMemory } from './embedded';
import { migrate } from './migrate';
import { openPostgres } from './postgres';

async function openEngine({ standIn, databaseUrl, dataDir }: Settings): Promise<Database> {
  if (standIn) return openInMemory();
  return databaseUrl ? openPostgres(databaseUrl) : openEmbedded(dataDir);
}

export async function openDatabase(settings: Settings): Promise<Database> {
  const database = await openEngine(settings);
  try {
    await migrate(database.db);
    return database;
  } catch (error) {
    await database.close();
    throw error;
  }
}
