/** Drains on Ctrl-C or SIGTERM. Under npm one Ctrl-C arrives twice, so later signals change nothing. */
export function closeOnSignal(close: () => Promise<void>): void {
  let closing: Promise<void> | undefined;
  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.on(signal, () => (closing ??= close().then(() => process.exit())));
  }
}
