import { create } from 'zustand';

import type { Notice } from './digest';

export type Permission = 'allowed' | 'unasked' | 'blocked' | 'unsupported';

/** The system's own notifications. */
export interface SystemNotifier {
  permission(): Promise<Permission>;
  ask(): Promise<void>;
  /** Missing in a browser, where a page cannot open its settings. */
  openSettings?: () => Promise<void>;
  /** Never rejects: one notification that fails must not hold up the next. */
  show(notices: Notice[]): Promise<void>;
  clear(): Promise<void>;
}

/** Holds a tapped notification until the screens are there to open it. */
export const useTapped = create<{ notice: Notice | null }>(() => ({ notice: null }));
