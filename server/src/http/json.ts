import type { App } from '../feature';

// Escaped backslashes and whole surrogate pairs are matched only to step over them.
const ESCAPES = /\\\\|\\ud[89ab]..\\ud[c-f]..|\\u(0000|d[89a-f]..)/gi;

/** JSON can spell two things that PostgreSQL cannot store: NUL, and half of a surrogate pair. */
function toStorable(json: string): string {
  if (!json.includes('\\u')) return json;
  return json.replace(ESCAPES, (escape, unstorable?: string) => (unstorable ? '\ufffd' : escape));
}

/** Modems and curl label JSON in many ways, and clients send an empty body with actions that need none. */
export function readBodiesAsJson(app: App): void {
  const parseJson = app.getDefaultJsonParser('error', 'error');
  app.removeAllContentTypeParsers();
  app.addContentTypeParser<Buffer>('*', { parseAs: 'buffer' }, (request, body, done) =>
    body.length === 0 ? done(null, undefined) : parseJson(request, toStorable(body.toString()), done),
  );
}
