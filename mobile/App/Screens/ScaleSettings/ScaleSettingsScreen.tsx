import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ActionButton } from 'App/Components/ActionButton';
import { Notice } from 'App/Components/Notice';
import { Page } from 'App/Components/Page';
import { Panel, ValueRow } from 'App/Components/Panel';
import { Row } from 'App/Components/Row';
import { ErrorNote } from 'App/Components/States';
import { Text } from 'App/Components/Text';
import { UnsavedGuard } from 'App/Components/UnsavedGuard';
import { useFormat } from 'App/Hooks/useFormat';
import { useOnline } from 'App/Hooks/useOnline';
import type { ScaleProps } from 'App/Navigation/routes';
import { SilenceAlarmRow } from 'App/Screens/Location/SilenceAlarmRow';
import { ExportCsvRow } from 'App/Screens/Week/ExportCsvRow';

import { RemoveScaleRow } from './RemoveScaleRow';
import { RenewKeyRow } from './RenewKeyRow';
import { Section } from './Section';
import { SettingsFields } from './SettingsFields';
import { useSettingsForm } from './useSettingsForm';

export function ScaleSettingsScreen({ scale }: ScaleProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const isOnline = useOnline();
  const { form, saving, hasChanges, save } = useSettingsForm(scale);
  const params = { scaleId: scale.id };

  const footer = hasChanges ? (
    <>
      <ErrorNote error={saving.error} />
      <ActionButton label={t('common.save')} disabled={!isOnline} busy={saving.isPending} onPress={save} />
    </>
  ) : (
    saving.isSuccess && (
      <Notice icon="check-circle-outline" tone="gain">
        {t('settings.saved')}
      </Notice>
    )
  );

  return (
    <Page form footer={footer}>
      {!isOnline && <Text tone="muted">{t('offline.noEdits')}</Text>}
      <SettingsFields scale={scale} form={form} save={save} disabled={!isOnline || saving.isPending} />
      <Section title={t('settings.scale')}>
        <Panel>
          <ValueRow name={t('scaleForm.imei')} value={scale.imei} />
          {scale.simExpiresAt && (
            <ValueRow name={t('settings.simExpires')} value={format.day(scale.simExpiresAt, 'date')} />
          )}
        </Panel>
        <View>
          <Row
            icon="account-multiple-outline"
            title={t('titles.sharing')}
            onPress={() => navigation.navigate('Sharing', params)}
          />
          <SilenceAlarmRow scale={scale} />
          <ExportCsvRow scale={scale} />
          <Row
            icon="chip"
            title={t('titles.firmware')}
            subtitle={scale.firmwareVersion ?? undefined}
            onPress={() => navigation.navigate('Firmware', params)}
          />
          <RenewKeyRow scale={scale} />
          <RemoveScaleRow scale={scale} />
        </View>
      </Section>
      <UnsavedGuard hasChanges={hasChanges} />
    </Page>
  );
}
