/** A closed page can check nothing. */
export function startBackgroundChecks(): void {}
