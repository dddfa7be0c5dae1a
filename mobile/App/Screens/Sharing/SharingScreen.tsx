import { useMutation } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { SHARE_VALID_DAYS, type Shares, type ValidDays } from '@beehive/core/api/share';
import { ActionButton } from 'App/Components/ActionButton';
import { IconButton } from 'App/Components/IconButton';
import { Stack } from 'App/Components/Layout';
import { Page } from 'App/Components/Page';
import { SectionLabel } from 'App/Components/Panel';
import { Segmented } from 'App/Components/Segmented';
import { ErrorNote, QueryState } from 'App/Components/States';
import { Text } from 'App/Components/Text';
import { useFormat } from 'App/Hooks/useFormat';
import { useOnline } from 'App/Hooks/useOnline';
import type { ScaleProps } from 'App/Navigation/routes';
import { useCreateShare, useShares } from 'App/Queries/sharing';
import { copyText } from 'App/Services/copyText';

import { ShareRow } from './ShareRow';

function NewCode({ scaleId }: { scaleId: string }): ReactElement {
  const { t } = useTranslation();
  const isOnline = useOnline();
  const create = useCreateShare(scaleId);
  const [validDays, setValidDays] = useState<ValidDays>(7);

  return (
    <Stack>
      <SectionLabel>{t('sharing.validFor')}</SectionLabel>
      <Segmented
        label={t('sharing.validFor')}
        options={SHARE_VALID_DAYS.map((count) => ({ value: count, label: t('sharing.days', { count }) }))}
        value={validDays}
        disabled={!isOnline}
        onChange={setValidDays}
      />
      <ErrorNote error={create.error} />
      <ActionButton
        label={t('sharing.create')}
        disabled={!isOnline}
        busy={create.isPending}
        onPress={() => create.mutate(validDays)}
      />
    </Stack>
  );
}

function ShareLists({ scaleId, codes, viewers }: Shares & { scaleId: string }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const copy = useMutation({ mutationFn: copyText });

  return (
    <>
      <Stack>
        <SectionLabel>{t('sharing.codes')}</SectionLabel>
        {codes.length === 0 && <Text>{t('sharing.noCodes')}</Text>}
        {codes.map(({ id, code, expiresAt }) => {
          const isCopied = copy.data && copy.variables === code;
          return (
            <ShareRow
              key={id}
              scaleId={scaleId}
              shareId={id}
              name={code}
              detail={t('sharing.validUntil', { time: format.phoneTime(expiresAt, 'dateTime') })}
              consequence={t('sharing.revokeCode', { code })}
            >
              <IconButton
                icon={isCopied ? 'check' : 'content-copy'}
                label={t(isCopied ? 'sharing.copied' : 'sharing.copy')}
                onPress={() => copy.mutate(code)}
              />
            </ShareRow>
          );
        })}
      </Stack>
      <Stack>
        <SectionLabel>{t('sharing.viewers')}</SectionLabel>
        {viewers.length === 0 && <Text>{t('sharing.noViewers')}</Text>}
        {viewers.map(({ id, email, grantedAt }) => (
          <ShareRow
            key={id}
            scaleId={scaleId}
            shareId={id}
            name={email}
            detail={t('sharing.since', { day: format.phoneTime(grantedAt, 'date') })}
            consequence={t('sharing.revokeViewer', { email })}
          />
        ))}
      </Stack>
    </>
  );
}

export function SharingScreen({ scale }: ScaleProps): ReactElement {
  const { t } = useTranslation();
  const shares = useShares(scale.id);

  return (
    <Page onRefresh={shares.refetch} updatedAt={shares.dataUpdatedAt}>
      {scale.role === 'owner' && (
        <>
          <Text>{t('sharing.intro', { name: scale.name })}</Text>
          <NewCode scaleId={scale.id} />
        </>
      )}
      <QueryState query={shares}>{(lists) => <ShareLists scaleId={scale.id} {...lists} />}</QueryState>
    </Page>
  );
}
