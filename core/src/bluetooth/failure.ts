/** Why there is no link to the scale. */
export type LinkFailure =
  | 'unsupported'
  | 'permission_denied'
  | 'location_denied'
  | 'radio_off'
  | 'location_off'
  | 'scan_failed'
  | 'out_of_range'
  | 'connect_failed'
  | 'not_paired'
  | 'disconnected';

/** Why a request over a working link got no answer. */
export type RequestFailure =
  'timeout' | 'garbled' | 'newer_protocol' | 'sensor_fault' | 'refused' | 'cancelled';

export type Failure = LinkFailure | RequestFailure;

export class BluetoothError extends Error {
  readonly failure: Failure;

  constructor(failure: Failure) {
    super(`Bluetooth: ${failure}`);
    this.name = 'BluetoothError';
    this.failure = failure;
  }
}

/** Anything but a `BluetoothError` is a fault of the program, and is thrown on. */
export function failureOf(error: unknown): Failure {
  if (error instanceof BluetoothError) return error.failure;
  throw error;
}
