import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Stack } from 'App/Components/Layout';
import { Row } from 'App/Components/Row';
import { ErrorNote } from 'App/Components/States';
import { useOnline } from 'App/Hooks/useOnline';
import type { ScaleProps } from 'App/Navigation/routes';
import { useCsvExport } from 'App/Queries/history';

export function ExportCsvRow({ scale }: ScaleProps): ReactElement {
  const { t } = useTranslation();
  const isOnline = useOnline();
  const csv = useCsvExport(scale);

  return (
    <Stack>
      <Row
        icon="file-download-outline"
        title={t('csv.export')}
        subtitle={t(isOnline ? 'csv.hint' : 'csv.offline')}
        disabled={!isOnline}
        busy={csv.isPending}
        onPress={csv.mutate}
      />
      <ErrorNote error={csv.error} />
    </Stack>
  );
}
