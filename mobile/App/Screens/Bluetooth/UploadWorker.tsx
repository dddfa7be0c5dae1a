import { useEffect } from 'react';

import { useUploadQueue } from 'App/Queries/uploads';

/** Keeps the account's upload queue running, whichever screen is open. */
export function UploadWorker(): null {
  const queue = useUploadQueue();
  useEffect(() => queue.start(), [queue]);
  return null;
}
