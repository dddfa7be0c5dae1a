import build from './build.json';

/** Empty when the build names no server, and Sign-in then asks for one. */
export const DEFAULT_SERVER_URL: string = build.serverUrl;
export const CAN_CHANGE_SERVER: boolean = true;
