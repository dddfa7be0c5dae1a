import type { ReactElement } from 'react';

export function ProfileScreen(): ReactElement | null {
  return null;
}
