// For the portal's `.web.ts` twins. Shared code must not rely on it.
/// <reference lib="dom" />
