import { useEffect } from 'react';
import { Platform } from 'react-native';

import { askForPermission } from 'App/Queries/notifications';
import { useScales } from 'App/Queries/scales';
import { pushStore } from 'App/Services/Push/store';

const ASKED_KEY = 'permissionAsked.v1';

async function askOnce(): Promise<void> {
  if (await pushStore.getItem(ASKED_KEY)) return;
  // Noted first: Android brings the app back to the front before it gives the answer, and a second refusal is final.
  await pushStore.setItem(ASKED_KEY, 'yes');
  await askForPermission();
}

/** Asks once on each phone, when there is a scale to be alerted about. A browser may ask only after a press. */
export function usePermissionRequest(isInFront: boolean): void {
  const hasScale = Boolean(useScales().data?.length);

  useEffect(() => {
    // If this fails, Notifications still offers it.
    if (hasScale && isInFront && Platform.OS !== 'web') askOnce().catch(() => {});
  }, [hasScale, isInFront]);
}
