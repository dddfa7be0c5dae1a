import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, ScrollView } from 'react-native';
import Modal from 'react-native-modal';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { styled } from 'styled-components/native';

import { color, sizes, space } from 'App/Theme';

import { ActionButton } from './ActionButton';
import { BesideKeyboard } from './Keyboard';
import { Stack } from './Layout';
import { ErrorNote } from './States';
import { Text } from './Text';

interface DialogProps {
  visible: boolean;
  title: string;
  onClose: () => void;
  /** It has left the screen. */
  onGone?: () => void;
  children: ReactNode;
}

const CENTRED = { flex: 1, justifyContent: 'center' } as const;
// On iOS the native modal is still up when the library has finished hiding it.
const GONE_EVENT = Platform.OS === 'ios' ? 'onDismiss' : 'onModalHide';

const Sheet = styled.View`
  flex-shrink: 1;
  align-self: center;
  gap: ${space.m}px;
  width: 100%;
  max-width: 420px;
  padding: ${space.m}px;
  border-width: 1px;
  border-radius: ${sizes.radius}px;
  border-color: ${color('line')};
  background-color: ${color('page')};
`;

export function Dialog({ visible, title, onClose, onGone, children }: DialogProps): ReactElement {
  const { top, bottom } = useSafeAreaInsets();

  return (
    <Modal
      isVisible={visible}
      aria-label={title}
      animationIn="fadeIn"
      animationOut="fadeOut"
      animationInTiming={150}
      animationOutTiming={150}
      backdropTransitionOutTiming={1}
      onBackdropPress={onClose}
      onBackButtonPress={onClose}
      {...(onGone && { [GONE_EVENT]: onGone })}
      style={{ marginVertical: 0, paddingTop: top + space.m, paddingBottom: bottom + space.m }}
    >
      {/* The modal's own way around the keyboard works only on iOS. */}
      <BesideKeyboard behavior="padding" pointerEvents="box-none" style={CENTRED}>
        <Sheet>
          <Text variant="heading" role="heading" aria-level={2}>
            {title}
          </Text>
          {children}
        </Sheet>
      </BesideKeyboard>
    </Modal>
  );
}

export interface ConfirmDialogProps {
  visible: boolean;
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  onConfirm: () => void;
  onCancel: () => void;
  /** Holds `onConfirm` until the dialog has gone. iOS can freeze when a screen or row closes under its dialog. */
  closesFirst?: boolean;
  danger?: boolean;
  busy?: boolean;
  confirmDisabled?: boolean;
  /** Why the confirmed action failed. The dialog stays open for another try. */
  error?: unknown;
  children?: ReactNode;
}

export function ConfirmDialog(props: ConfirmDialogProps): ReactElement {
  const { t } = useTranslation();
  const [isConfirmed, setIsConfirmed] = useState(false);

  const finish = (): void => {
    setIsConfirmed(false);
    if (isConfirmed) props.onConfirm();
  };

  return (
    <Dialog
      visible={props.visible && !isConfirmed}
      title={props.title}
      onClose={props.onCancel}
      onGone={finish}
    >
      <ScrollView keyboardShouldPersistTaps="handled">
        <Stack $gap="m">
          <Text>{props.message}</Text>
          {props.children}
          <ErrorNote error={props.error} />
          <Stack>
            <ActionButton
              label={props.confirmLabel}
              kind={props.danger ? 'danger' : 'primary'}
              busy={props.busy}
              disabled={props.confirmDisabled}
              onPress={props.closesFirst ? () => setIsConfirmed(true) : props.onConfirm}
            />
            <ActionButton
              label={props.cancelLabel ?? t('common.cancel')}
              kind="secondary"
              onPress={props.onCancel}
            />
          </Stack>
        </Stack>
      </ScrollView>
    </Dialog>
  );
}
