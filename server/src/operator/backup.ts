import { randomUUID } from 'node:crypto';
import { createReadStream, createWriteStream, existsSync } from 'node:fs';
import { rename, rm } from 'node:fs/promises';
import path from 'node:path';
import { createInterface } from 'node:readline';
import { Readable } from 'node:stream';
import { finished, pipeline } from 'node:stream/promises';
import { createGunzip, createGzip } from 'node:zlib';

import { syncPath } from '../database/dataDir';
import type { Db } from '../database/database';
import { StartupError } from '../settings';
import { loadSnapshot, type Part, type RowCounts, takeSnapshot } from './snapshot';

// A backup is gzipped text: this line, then one line of JSON for each part.
const FORMAT = 'beehive-scale backup, format 1';

async function* toLines(parts: AsyncIterable<Part>): AsyncGenerator<string> {
  yield `${FORMAT}\n`;
  for await (const part of parts) yield `${JSON.stringify(part)}\n`;
}

export async function backUp(db: Db, file: string): Promise<RowCounts> {
  if (existsSync(file)) throw new StartupError(`${file} exists already. Choose another name.`);
  // Renamed into place, so that a file with the name is always a whole backup.
  const draft = `${file}.${randomUUID().slice(0, 8)}.part`;
  try {
    const counts = await takeSnapshot(db, (parts) =>
      pipeline(toLines(parts), createGzip({ level: 3 }), createWriteStream(draft, { mode: 0o600 })),
    );
    syncPath(draft);
    await rename(draft, file);
    syncPath(path.dirname(file));
    return counts;
  } catch (error) {
    const { syscall, message } = error as NodeJS.ErrnoException;
    throw syscall ? new StartupError(`${file} cannot be written (${message}).`) : error;
  } finally {
    await rm(draft, { force: true });
  }
}

async function* readParts(file: string): AsyncGenerator<Part> {
  const input = createGunzip();
  // A failure of either stream reaches the loop below through `input`.
  pipeline(createReadStream(file), input).catch(() => {});
  let format: string | undefined;
  try {
    for await (const line of createInterface({ input })) {
      if (format) yield JSON.parse(line) as Part;
      else if ((format = line) !== FORMAT) throw new Error(`it does not start with "${FORMAT}"`);
    }
  } catch (error) {
    throw new StartupError(
      `${file} cannot be read as a backup (${(error as Error).message}). Nothing was changed.`,
    );
  } finally {
    input.destroy();
  }
}

export async function restore(db: Db, file: string): Promise<RowCounts> {
  try {
    return await loadSnapshot(db, readParts(file));
  } catch (error) {
    // Damage can fail a statement long before gzip's checksum, at the end of the file, shows the cause.
    if (!(error instanceof StartupError)) await finished(Readable.from(readParts(file)).resume());
    throw error;
  }
}
