import type { ReactElement } from 'react';

export function PendingUploads(): ReactElement | null {
  return null;
}
