import type { ReactElement } from 'react';

import { Page } from 'App/Components/Page';
import { QueryState } from 'App/Components/States';
import { usePrefs } from 'App/Queries/notifications';

import { PermissionNotice } from './PermissionNotice';
import { AlertPrefRows, NewsRow } from './PrefRows';
import { TestAlert } from './TestAlert';

export function NotificationsScreen(): ReactElement {
  const query = usePrefs();
  const news = query.data?.find(({ type }) => type === 'news');

  return (
    <Page onRefresh={query.refetch} updatedAt={query.dataUpdatedAt}>
      <PermissionNotice />
      <QueryState query={query}>
        {(prefs) => <AlertPrefRows prefs={prefs.filter((pref) => pref !== news)} />}
      </QueryState>
      {news && <NewsRow pref={news} />}
      <TestAlert />
    </Page>
  );
}
