import { expect } from 'vitest';

import type { TestScale, TestUser } from './testServer';

export async function createCode(owner: TestUser, scale: TestScale, validDays = 7) {
  const created = await owner.post(`${scale.path}/shares`, { validDays });
  expect(created.status).toBe(201);
  return created.body as { id: string; code: string; expiresAt: string };
}

/** Makes `viewer` a viewer of the scale. */
export async function shareWith(owner: TestUser, scale: TestScale, viewer: TestUser) {
  const share = await createCode(owner, scale);
  expect((await viewer.post('/shares/redeem', { code: share.code })).status).toBe(200);
  return {
    ...share,
    revoke: async () => expect((await owner.delete(`/shares/${share.id}`)).status).toBe(204),
  };
}
