import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';

import type { Scale } from '@beehive/core/api/scale';
import { useUploadQueue } from 'App/Queries/uploads';
import type { ScaleRadio } from 'App/Services/Bluetooth/ScaleRadio';
import { ScaleSession } from 'App/Services/Bluetooth/ScaleSession';

/** Connects while the screen is in front, and lets go of the radio when it is left. */
export function useScaleSession(radio: ScaleRadio, scale: Scale): ScaleSession {
  const queue = useUploadQueue();
  const [session] = useState(
    () => new ScaleSession(radio, scale, scale.role === 'owner' ? queue.beginVisit(scale.id) : null),
  );

  useFocusEffect(
    useCallback(() => {
      void session.connect();
      return () => session.disconnect();
    }, [session]),
  );

  return session;
}
