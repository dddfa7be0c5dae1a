import type { Feature } from '../feature';
import { devicesSchema, registerDevices, registeredSchema } from './devices';

export const operator: Feature = (app, { database }) => {
  app.post(
    '/admin/devices',
    {
      config: { caller: 'operator' },
      schema: {
        summary: "Register a maker's device keys: one device, or a list",
        body: devicesSchema,
        response: { 201: registeredSchema },
      },
    },
    async ({ body }, reply) => reply.code(201).send(await registerDevices(database.db, body)),
  );
};
