import { MINUTE_MS } from '@beehive/core/time';

import type { FileKind } from './files';
import { http } from './http';

/** In the portal a file is saved by the browser. */
export async function shareFile(uri: string, { name }: FileKind): Promise<void> {
  Object.assign(document.createElement('a'), { href: uri, download: name }).click();
}

export async function shareDownload(route: string, kind: FileKind): Promise<void> {
  const { data } = await http.get<Blob>(route, { responseType: 'blob', timeout: 0 });
  const uri = URL.createObjectURL(data);
  await shareFile(uri, kind);
  setTimeout(() => URL.revokeObjectURL(uri), MINUTE_MS);
}
