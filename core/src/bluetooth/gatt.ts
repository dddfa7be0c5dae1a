// docs/bluetooth-protocol.md describes this folder byte by byte.
export const PROTOCOL_VERSION = 1;

export const SERVICE_UUID = 'e44e0001-802a-4427-bbed-ee2b04ccc288';
/** The phone writes one request at a time here. */
export const REQUEST_UUID = 'e44e0002-802a-4427-bbed-ee2b04ccc288';
/** The scale notifies frames here. Reading it gives nothing, but makes the phone pair. */
export const REPLY_UUID = 'e44e0003-802a-4427-bbed-ee2b04ccc288';

export const MIN_MTU = 23;
/** The largest MTU whose notifications still fit one radio packet. */
export const BEST_MTU = 247;
export const ATT_HEADER_BYTES = 3;
