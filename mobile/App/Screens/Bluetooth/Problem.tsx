import type { ReactElement } from 'react';

import { Notice } from 'App/Components/Notice';

export function Problem({ children }: { children: string }): ReactElement {
  return (
    <Notice icon="alert-circle-outline" tone="danger">
      {children}
    </Notice>
  );
}
