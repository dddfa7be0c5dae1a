import { sessionSchema } from '@beehive/core/api/account';
import { type Alert, alertSchema } from '@beehive/core/api/alert';
import {
  type NewScale,
  type Scale,
  scaleSchema,
  type ScaleWithKey,
  scaleWithKeySchema,
} from '@beehive/core/api/scale';

import { type ApiCall, callServer } from './client';

/** A signed-in beekeeper, for what a scale can't do itself. */
export class Beekeeper {
  private readonly serverUrl: string;
  private readonly token: string;

  constructor(serverUrl: string, token: string) {
    this.serverUrl = serverUrl;
    this.token = token;
  }

  static async requestCode(serverUrl: string, email: string): Promise<void> {
    await callServer(serverUrl, { method: 'POST', path: '/auth/request', body: { email } });
  }

  static async signIn(serverUrl: string, email: string, code: string): Promise<Beekeeper> {
    const session = await callServer(serverUrl, {
      method: 'POST',
      path: '/auth/verify',
      body: { email, code },
    });
    return new Beekeeper(serverUrl, sessionSchema.parse(session).token);
  }

  call(method: ApiCall['method'], path: string, body?: unknown): Promise<unknown> {
    return callServer(this.serverUrl, { method, path, bearer: this.token, body });
  }

  async addScale(scale: NewScale): Promise<ScaleWithKey> {
    return scaleWithKeySchema.parse(await this.call('POST', '/scales', scale));
  }

  async scales(): Promise<Scale[]> {
    return scaleSchema.array().parse(await this.call('GET', '/scales'));
  }

  /** The newest thousand, newest first. */
  async alerts(scaleId: string): Promise<Alert[]> {
    return alertSchema.array().parse(await this.call('GET', `/scales/${scaleId}/alerts?limit=1000`));
  }
}
