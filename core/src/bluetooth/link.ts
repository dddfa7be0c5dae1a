import type { LinkFailure } from './failure';

export interface LinkListener {
  onFrame(frame: Uint8Array): void;
  onLost(failure: LinkFailure): void;
}

/** An open connection to one scale: all that the protocol needs of a radio. */
export interface Link {
  /** A write that fails needs no report: the request is repeated until it is answered or times out. */
  write(request: Uint8Array): void;
  /** Releases the connection. The listener hears nothing more. */
  close(): void;
}

/** Finds a scale and connects to it, or rejects with a `BluetoothError`. */
export type OpenLink = (listener: LinkListener) => Promise<Link>;
