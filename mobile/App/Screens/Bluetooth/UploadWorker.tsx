import type { ReactElement } from 'react';

export function UploadWorker(): ReactElement | null {
  return null;
}
