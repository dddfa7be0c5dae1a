import type { UseMutationResult } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';

import { ConfirmDialog, type ConfirmDialogProps } from './Dialog';
import { Row, type RowProps } from './Row';

interface ConfirmRowProps extends Pick<RowProps, 'icon' | 'title' | 'disabled'> {
  action: UseMutationResult<unknown, Error, void>;
  dialog: Pick<
    ConfirmDialogProps,
    'title' | 'message' | 'confirmLabel' | 'confirmDisabled' | 'danger' | 'children'
  >;
  onOpen?: () => void;
}

/** A row whose action runs only after a confirmation, and whose failure shows in the dialog. */
export function ConfirmRow({ action, dialog, onOpen, ...row }: ConfirmRowProps): ReactElement {
  const [isAsking, setIsAsking] = useState(false);

  const ask = (): void => {
    action.reset();
    onOpen?.();
    setIsAsking(true);
  };
  const close = (): void => setIsAsking(false);

  return (
    <>
      <Row {...row} tone={dialog.danger ? 'danger' : 'text'} busy={action.isPending} onPress={ask} />
      <ConfirmDialog
        {...dialog}
        visible={isAsking}
        busy={action.isPending}
        error={action.error}
        onConfirm={() => action.mutate(undefined, { onSuccess: close })}
        onCancel={close}
      />
    </>
  );
}
