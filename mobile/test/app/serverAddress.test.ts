import { serverAddressSchema } from 'App/Screens/SignIn/serverAddress';

test.each([
  ['scales.example.org', 'https://scales.example.org'],
  [' HTTPS://Scales.Example.org/ ', 'https://scales.example.org'],
  ['https://scales.example.org/app/scales?x=1', 'https://scales.example.org'],
  ['http://192.168.1.20:3000', 'http://192.168.1.20:3000'],
  ['http://[::1]:3000/', 'http://[::1]:3000'],
])('%s means %s', (typed, address) => {
  expect(serverAddressSchema.parse(typed)).toBe(address);
});

test.each(['', 'https://', 'ftp://example.org', 'anna@example.org', 'two words', 'https://a.org@b.org'])(
  'refuses "%s"',
  (typed) => {
    expect(serverAddressSchema.safeParse(typed).success).toBe(false);
  },
);

test('a release build takes only https', () => {
  const build = jest.replaceProperty(globalThis as any, '__DEV__', false);
  const isTaken = ['http://192.168.1.20', '192.168.1.20'].map(
    (typed) => serverAddressSchema.safeParse(typed).success,
  );
  build.restore();
  expect(isTaken).toEqual([false, true]);
});
