import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Row } from 'App/Components/Row';
import { ErrorNote } from 'App/Components/States';
import { useOnline } from 'App/Hooks/useOnline';
import type { ScaleProps } from 'App/Navigation/routes';
import { useAlarmAction } from 'App/Queries/location';

/** Works with no alarm too: a siren sounds on after the scale is back or its new position is locked. */
export function SilenceAlarmRow({ scale }: ScaleProps): ReactElement {
  const { t } = useTranslation();
  const isOnline = useOnline();
  const silence = useAlarmAction(scale.id, 'silence-alarm');
  const quiet = silence.isSuccess ? 'location.silenced' : 'location.alarmOff';

  return (
    <View>
      <Row
        icon="volume-off"
        title={t('location.silence')}
        subtitle={t(scale.alarmActive ? 'location.alarmOn' : quiet)}
        tone={scale.alarmActive ? 'danger' : 'text'}
        disabled={!isOnline}
        busy={silence.isPending}
        onPress={silence.mutate}
      />
      <ErrorNote error={silence.error} />
    </View>
  );
}
