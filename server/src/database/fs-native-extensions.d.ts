// Pinned to 1.5.0, which has no types: later releases crash Node 20 on load.
declare module 'fs-native-extensions' {
  export function tryLock(fd: number): boolean;
}
