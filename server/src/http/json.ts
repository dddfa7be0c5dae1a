import { MAX_READINGS_PER_REQUEST } from '@beehive/core/limits';

import type { App } from '../feature';
import { ApiError } from './errors';

/** Parsed, each takes up to thirty times its room in the body, so a few bodies of nothing else would fill the memory. */
const MAX_OBJECTS_AND_LISTS = 3 * MAX_READINGS_PER_REQUEST;
const TOO_INTRICATE = new ApiError(
  400,
  'invalid_input',
  `The body holds too many objects and lists; a request may hold at most ${MAX_READINGS_PER_REQUEST} readings`,
);

// Escaped backslashes and whole surrogate pairs are matched only to step over them.
const ESCAPES = /\\\\|\\ud[89ab]..\\ud[c-f]..|\\u(0000|d[89a-f]..)/gi;

/** JSON can spell two things that PostgreSQL cannot store: NUL, and half of a surrogate pair. */
function toStorable(json: string): string {
  if (!json.includes('\\u')) return json;
  return json.replace(ESCAPES, (escape, unstorable?: string) => (unstorable ? '\ufffd' : escape));
}

function isTooIntricate(json: string): boolean {
  let count = 0;
  for (const bracket of '{[') {
    for (let at = json.indexOf(bracket); at >= 0; at = json.indexOf(bracket, at + 1)) {
      if (++count > MAX_OBJECTS_AND_LISTS) return true;
    }
  }
  return false;
}

/** Modems and curl label JSON in many ways, and clients send an empty body with actions that need none. */
export function readBodiesAsJson(app: App): void {
  const parseJson = app.getDefaultJsonParser('error', 'error');
  app.addHook('onRequest', ({ headers }, _reply, done) => {
    // Fastify refuses a label that it cannot read before it looks for a parser.
    if ('content-type' in headers) headers['content-type'] = 'application/json';
    done();
  });
  app.removeAllContentTypeParsers();
  app.addContentTypeParser<Buffer>('*', { parseAs: 'buffer' }, (request, body, done) => {
    const json = body.toString();
    if (json === '') return done(null, undefined);
    return isTooIntricate(json) ? done(TOO_INTRICATE) : parseJson(request, toStorable(json), done);
  });
}
