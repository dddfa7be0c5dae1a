import type { FastifyLoggerOptions } from 'fastify';

import { SECOND_MS } from '@beehive/core/time';

const ERROR_LEVEL = 40;
const REPEAT_AFTER_MS = 10 * SECOND_MS;
const LONGEST_MESSAGE = 1000;

const PRIVATE_TEXT = new RegExp(
  [
    /[^\s<>"'(/]+@[^\s<>"')/]+\.[^\s<>"')/]+/, // an e-mail address
    /(?<=\/\/)[^\s/]+(?=@)/, // the password in a URL
    /(?<=\?)\S+=\S*/, // a query
    /\b[\da-f]{32,}\b/, // a token or key
    /\b(?!127\.)\d+(\.\d+){3}\b|\b([\da-f]{1,4}:{1,2}){3,}[\da-f]{1,4}\b/, // a network address
    /(?<![\w.])-?\d{1,3}\.\d{2,}(?![\w.])/, // a coordinate
  ]
    .map(({ source }) => source)
    .join('|'),
  'gi',
);

function scrub(text: string): string {
  return text.slice(0, LONGEST_MESSAGE).replace(PRIVATE_TEXT, '…');
}

/** The kind, message and origin only. Other fields, such as a database error's detail, hold users' rows. */
function describeError(error: unknown): string {
  if (!(error instanceof Error)) return scrub(String(error));
  const code = 'code' in error ? ` ${error.code}` : '';
  // These two kinds quote the value that they choked on.
  const quotesInput = code.startsWith(' 22') || error instanceof SyntaxError;
  const heading = `${error.name}${code}: ${scrub(quotesInput ? error.message.replace(/".*"/s, '…') : error.message)}`;
  if (error.cause) return `${heading}\n${describeError(error.cause)}`;
  return [heading, ...(error.stack?.match(/^ +at .*:\d+:\d+\)?$/gm) ?? []).slice(0, 6)].join('\n');
}

/** Plain lines, made of an entry's message and its `err` alone. A fault that repeats is written every ten seconds. */
export function logOptions(level: string): FastifyLoggerOptions {
  const recentFaults = new Set<string>();
  return {
    level,
    serializers: {
      err: (error) => ({ type: '', message: describeError(error), stack: '' }),
    },
    stream: {
      write(json) {
        const entry = JSON.parse(json) as { level: number; time: number; msg?: string; err?: Error };
        if (!entry.msg) return;
        const text = scrub(entry.msg) + (entry.err ? `\n${entry.err.message}` : '');
        const line = `${new Date(entry.time).toISOString()} ${text.replaceAll('\n', '\n  ')}`;
        if (entry.level < ERROR_LEVEL) return console.log(line);
        if (recentFaults.has(text)) return;
        recentFaults.add(text);
        setTimeout(() => recentFaults.delete(text), REPEAT_AFTER_MS).unref();
        console.error(line);
      },
    },
  };
}
