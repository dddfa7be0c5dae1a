import type { UseMutationResult } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';

import { ConfirmDialog, type ConfirmDialogProps } from './Dialog';
import { Row, type RowProps } from './Row';
import { ErrorNote } from './States';

interface ConfirmRowProps extends Pick<RowProps, 'icon' | 'title' | 'disabled'> {
  action: UseMutationResult<unknown, Error, void>;
  dialog: Pick<
    ConfirmDialogProps,
    'title' | 'message' | 'confirmLabel' | 'confirmDisabled' | 'danger' | 'children'
  >;
  onOpen?: () => void;
}

/** A row whose action runs only after a confirmation, and may close the screen. */
export function ConfirmRow({ action, dialog, onOpen, ...row }: ConfirmRowProps): ReactElement {
  const [isAsking, setIsAsking] = useState(false);

  const ask = (): void => {
    action.reset();
    onOpen?.();
    setIsAsking(true);
  };
  const run = (): void => {
    setIsAsking(false);
    action.mutate();
  };

  return (
    <>
      <ErrorNote error={action.error} />
      <Row {...row} tone={dialog.danger ? 'danger' : 'text'} busy={action.isPending} onPress={ask} />
      <ConfirmDialog
        {...dialog}
        closesFirst
        visible={isAsking}
        onConfirm={run}
        onCancel={() => setIsAsking(false)}
      />
    </>
  );
}
