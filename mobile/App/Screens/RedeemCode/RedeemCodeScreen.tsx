import type { ReactElement } from 'react';

export function RedeemCodeScreen(): ReactElement | null {
  return null;
}
