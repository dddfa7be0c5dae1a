import type { ReactElement } from 'react';

export function AddScaleScreen(): ReactElement | null {
  return null;
}
