import type { ReactElement } from 'react';

export function PushListener(): ReactElement | null {
  return null;
}
