import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { styled } from 'styled-components/native';

import { ActionButton } from 'App/Components/ActionButton';
import { ConfirmDialog } from 'App/Components/Dialog';
import { Divider, Inline, Stack } from 'App/Components/Layout';
import { ErrorNote } from 'App/Components/States';
import { Text } from 'App/Components/Text';
import { useOnline } from 'App/Hooks/useOnline';
import { useRevokeShare } from 'App/Queries/sharing';

interface ShareRowProps {
  scaleId: string;
  shareId: string;
  /** The code, or the viewer's address. */
  name: string;
  detail: string;
  /** What revoking it does. */
  consequence: string;
  children?: ReactNode;
}

// Wide enough for a usual address. The buttons go under it where they don't fit beside it.
const Words = styled.View`
  flex: 1 1 190px;
`;

export function ShareRow({
  scaleId,
  shareId,
  name,
  detail,
  consequence,
  children,
}: ShareRowProps): ReactElement {
  const { t } = useTranslation();
  const isOnline = useOnline();
  const revoke = useRevokeShare(scaleId, shareId);
  const [isAsking, setIsAsking] = useState(false);

  const revokeNow = (): void => {
    setIsAsking(false);
    revoke.mutate();
  };

  return (
    <Stack role="group" aria-label={name}>
      <Inline $wrap>
        <Words>
          <Text bold selectable>
            {name}
          </Text>
          <Text variant="small" tone="muted">
            {detail}
          </Text>
        </Words>
        {children}
        <ActionButton
          label={t('sharing.revoke')}
          kind="danger"
          disabled={!isOnline}
          busy={revoke.isPending}
          onPress={() => setIsAsking(true)}
        />
      </Inline>
      <ErrorNote error={revoke.error} />
      <Divider />
      <ConfirmDialog
        visible={isAsking}
        danger
        closesFirst
        title={t('sharing.revokeTitle')}
        message={consequence}
        confirmLabel={t('sharing.revoke')}
        onConfirm={revokeNow}
        onCancel={() => setIsAsking(false)}
      />
    </Stack>
  );
}
