import { useMutation } from '@tanstack/react-query';
import type { ReactElement, RefObject } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { captureRef } from 'react-native-view-shot';

import { safeFileName } from '@beehive/core/fileName';
import { Row } from 'App/Components/Row';
import { ErrorNote } from 'App/Components/States';
import type { ScaleProps } from 'App/Navigation/routes';
import { shareFile } from 'App/Services/files';

interface ShareImageRowProps extends ScaleProps {
  cardRef: RefObject<View | null>;
}

export function ShareImageRow({ cardRef, scale }: ShareImageRowProps): ReactElement {
  const { t } = useTranslation();
  const share = useMutation({
    networkMode: 'always',
    async mutationFn() {
      // On Android a temporary file can land in the external cache, from where other apps may not read it.
      const picture = await captureRef(cardRef, { format: 'png', result: 'data-uri' });
      await shareFile(picture, { name: safeFileName([scale.name, scale.today], 'png'), type: 'image/png' });
    },
  });

  return (
    <View>
      <Row
        icon="share-variant-outline"
        title={t('shareImage.title')}
        disabled={!scale.latest}
        busy={share.isPending}
        onPress={share.mutate}
      />
      <ErrorNote error={share.error} />
    </View>
  );
}
