import { type ReactElement, useCallback, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import { ActionButton } from 'App/Components/ActionButton';
import { Dialog } from 'App/Components/Dialog';
import { Text } from 'App/Components/Text';
import { refreshAlerts } from 'App/Queries/alerts';
import type { PushHandler, PushMessage } from 'App/Services/Push/PushChannel';
import { useTapped } from 'App/Services/Push/SystemNotifier';
import { startBackgroundChecks } from 'App/Services/Push/backgroundCheck';
import { byImportance, digest, type Notice } from 'App/Services/Push/digest';
import { localChannel } from 'App/Services/Push/localChannel';
import { notifier } from 'App/Services/Push/notifier';
import { createSocketChannel } from 'App/Services/Push/socketChannel';
import { onSignOut, useSession } from 'App/Services/session';
import { useIsInFront } from 'App/Services/useIsInFront';

import { Banner } from './Banner';
import { openNotice } from './openNotice';
import { usePermissionRequest } from './usePermissionRequest';

onSignOut(() => {
  useTapped.setState({ notice: null });
  return notifier.clear();
});

/** Shows what arrives while someone is signed in, and opens what they tap. */
export function PushListener(): ReactElement {
  const { t } = useTranslation();
  const session = useSession((state) => state.session);
  const tapped = useTapped(({ notice }) => notice);
  const isInFront = useIsInFront();
  const [unseen, setUnseen] = useState<PushMessage[]>([]);
  const [news, setNews] = useState<Notice | null>(null);
  const [isReading, setIsReading] = useState(false);
  const [foremost, ...others] = byImportance(unseen);

  const closeBanner = useCallback(() => setUnseen([]), []);
  const open = useCallback((notice: Notice) => {
    setUnseen([]);
    if (notice.type !== 'news') return openNotice(notice);
    setNews(notice);
    setIsReading(true);
  }, []);

  usePermissionRequest(isInFront);

  useEffect(() => {
    if (!session) return;
    const receive: PushHandler = (messages) => {
      setUnseen((earlier) => [...earlier, ...messages]);
      void refreshAlerts();
      return notifier.show(digest(messages));
    };
    startBackgroundChecks();
    const stops = [createSocketChannel(session), localChannel].map((channel) => channel.onMessage(receive));
    return () => stops.forEach((stop) => stop());
  }, [session]);

  useEffect(() => {
    if (!tapped) return;
    useTapped.setState({ notice: null });
    open(tapped);
  }, [tapped, open]);

  const pressBanner = (message: PushMessage): void => {
    const isOneOfSeveral =
      message.scaleId !== null && others.some(({ scaleId }) => scaleId && scaleId !== message.scaleId);
    open(isOneOfSeveral ? { ...message, type: 'several', scaleId: null } : message);
  };

  return (
    <>
      {foremost && isInFront && (
        <Banner
          key={unseen.at(-1)?.id}
          message={foremost}
          others={others.length}
          onPress={() => pressBanner(foremost)}
          onClose={closeBanner}
        />
      )}
      {news && (
        <Dialog visible={isReading} title={news.title} onClose={() => setIsReading(false)}>
          <ScrollView>
            <Text selectable>{news.body}</Text>
          </ScrollView>
          <ActionButton label={t('common.close')} kind="secondary" onPress={() => setIsReading(false)} />
        </Dialog>
      )}
    </>
  );
}
