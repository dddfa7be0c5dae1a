import type { ReactElement } from 'react';

export function QrScanner(_props: { onImei: (imei: string) => void }): ReactElement | null {
  return null;
}
