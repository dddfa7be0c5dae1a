import { MINUTE_MS } from '@beehive/core/time';

import type { TestServer } from '../support/testServer';

export const iso = (at: number) => new Date(at).toISOString();

/** A new account with one scale, and short ways to weigh it and to see what came of that. */
export async function watchHive(server: TestServer, settings: object = {}) {
  const user = await server.signIn();
  const scale = await user.addScale(settings);
  const notEvening = ({ type }: any) => type !== 'evening_report';

  /** Reports each value as it is measured, `everyMin` after the one before. A number is a weight. */
  async function live(values: (number | object)[], everyMin = 5) {
    let reply;
    for (const value of values) {
      server.clock.advance(everyMin * MINUTE_MS);
      reply = await scale.report([reading(value, server.clock.now())]);
    }
    return reply!.body;
  }

  return {
    user,
    scale,
    live,
    /** Readings `everyMin` apart, of which the last is `agoMin` old. */
    past: (values: (number | object)[], everyMin = 5, agoMin = 0) =>
      values.map((value, index) =>
        reading(value, server.clock.now() - (agoMin + (values.length - 1 - index) * everyMin) * MINUTE_MS),
      ),
    async wait(minutes: number) {
      server.clock.advance(minutes * MINUTE_MS);
      await server.runJobs();
    },
    /** Oldest first, without the evening reports unless they are asked for. */
    async alerts(type?: string): Promise<any[]> {
      const { body } = await user.get(`${scale.path}/alerts${type ? `?types=${type}` : ''}`);
      return (type ? body : body.filter(notEvening)).reverse();
    },
    /** The types of the pushes that the owner has had. */
    async sent(type?: string): Promise<string[]> {
      await server.runJobs();
      const { items } = (await user.get('/notifications')).body;
      return items
        .filter(type ? (item: any) => item.type === type : notEvening)
        .map((item: any) => item.type);
    },
    /** The lines of the owner's last push of this type. */
    async lastPush(type: string): Promise<string[]> {
      await server.runJobs();
      const { items } = (await user.get('/notifications')).body;
      return items.findLast((item: any) => item.type === type).body.split('\n');
    },
    card: async () => (await user.get(scale.path)).body,
    warnings: async () => (await user.get(scale.path)).body.openAlerts.map(({ type }: any) => type),
  };
}

function reading(value: number | object, at: number) {
  return { measuredAt: iso(at), grossKg: 50, ...(typeof value === 'number' ? { grossKg: value } : value) };
}
