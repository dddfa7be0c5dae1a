import { Platform } from 'react-native';
import { Dirs, FileSystem } from 'react-native-file-access';
import Share from 'react-native-share';

import { SECOND_MS } from '@beehive/core/time';

import { ApiError } from './ApiError';
import { authorization } from './http';
import { endSession, onSignOut, useSession } from './session';

export interface FileKind {
  name: string;
  /** A media type, such as `text/csv`. */
  type: string;
}

/** Android lets other apps read a shared file only from the cache. */
const DOWNLOADS = `${Dirs.CacheDir}/downloads`;
const STALL_MS = 30 * SECOND_MS;

async function removeDownloads(): Promise<void> {
  if (await FileSystem.exists(DOWNLOADS)) await FileSystem.unlink(DOWNLOADS);
}

onSignOut(removeDownloads);

/** Straight to disk, however large. Gives the HTTP status. Android would wait for ever on a silent connection. */
function download(route: string, path: string): Promise<number> {
  let watchdog: ReturnType<typeof setTimeout>;
  return new Promise<number>((resolve, reject) => {
    const fail = ({ message }: { message: string }): void =>
      reject(new ApiError(0, { code: 'unreachable', message }));
    const watch = (): void => {
      clearTimeout(watchdog);
      watchdog = setTimeout(() => {
        fail({ message: 'The download stalled' });
        void transfer.cancel();
      }, STALL_MS);
    };
    const headers = { Authorization: authorization() ?? '' };
    const transfer = FileSystem.fetchManaged(
      useSession.getState().serverUrl + route,
      { path, headers },
      watch,
    );
    transfer.result.then(({ status }) => resolve(status), fail);
    watch();
  }).finally(() => clearTimeout(watchdog));
}

/** Opens the share sheet for a `file:` or `data:` address. Closing the sheet is no failure. */
export async function shareFile(uri: string, { name, type }: FileKind): Promise<void> {
  // Android adds the extension itself.
  const filename = Platform.OS === 'android' ? name.replace(/\.\w+$/, '') : name;
  await Share.open({ url: uri, filename, type, failOnCancel: false, useInternalStorage: true });
}

/** Fetches a route of our API as a file and, only once it is whole, shares it. */
export async function shareDownload(route: string, kind: FileKind): Promise<void> {
  const path = `${DOWNLOADS}/${kind.name}`;
  await removeDownloads();
  await FileSystem.mkdir(DOWNLOADS);
  const status = await download(route, path);
  if (status === 401) await endSession('expired');
  if (status !== 200) throw new ApiError(status, { code: 'unexpected', message: `HTTP ${status}` });
  await shareFile(`file://${encodeURI(path)}`, kind);
}
