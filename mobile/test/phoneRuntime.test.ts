import { createServer } from 'node:http';

import axios from 'axios';

import { imeiSchema } from '@beehive/core/api/fields';

test("the tests run with a phone's gaps", () => {
  expect(Intl.PluralRules).toBeUndefined();
  expect(new URL('beehive://scale/7').host).toBe('');
});

test('the shared schemas load', () => {
  expect(imeiSchema.parse('49-015420-323751-8')).toBe('490154203237518');
});

test("axios reaches a real server through React Native's XMLHttpRequest", async () => {
  const server = createServer((request, response) => request.pipe(response));
  await new Promise<void>((resolve) => server.listen(0, '127.0.0.1', resolve));
  const url = `http://127.0.0.1:${server.address().port}`;
  const reply = await axios.post(url, { name: 'Μελίσσι' });
  await new Promise((resolve) => server.close(resolve));

  expect(reply.request).toBeInstanceOf(XMLHttpRequest);
  expect(reply.data).toEqual({ name: 'Μελίσσι' });
  await expect(axios.get(url)).rejects.toMatchObject({ code: 'ERR_NETWORK' });
});
