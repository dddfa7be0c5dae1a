import type { Generated } from 'kysely';

import type { Language } from '@beehive/core/languages';

declare module '../database/tables' {
  interface Tables {
    users: { id: Generated<string>; email: string; language: Language; createdAt: string };
    sessions: { tokenHash: string; userId: string; createdAt: string };
    signInCodes: { email: string; codeHash: string; tries: number; expiresAt: string };
  }
}
