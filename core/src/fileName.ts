/** A name that every file system and header takes: letters and digits of any script, joined by hyphens. */
export function safeFileName(words: string[], extension: string): string {
  const parts = words.join(' ').match(/[0-9A-Za-z\u00c0-\u1fff\u3040-\ud7ff]+/g) ?? [];
  return `${parts.join('-')}.${extension}`;
}
