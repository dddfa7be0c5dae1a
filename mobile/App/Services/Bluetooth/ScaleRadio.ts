import type { Scale } from '@beehive/core/api/scale';
import type { Link, LinkListener } from '@beehive/core/bluetooth/link';

export interface ConnectAttempt {
  scale: Scale;
  listener: LinkListener;
  /** Ends the scan or the half-made connection. */
  signal: AbortSignal;
  /** The scale was seen, and connecting begins. */
  onFound(): void;
}

/** All that the app asks of the platform's Bluetooth. `radio` is null where there is none, as in a browser. */
export interface ScaleRadio {
  isSimulated: boolean;
  /** Rejects with a `BluetoothError` that names the obstacle. */
  connect(attempt: ConnectAttempt): Promise<Link>;
  /** Returns the way to stop listening. */
  onSwitchedOn(listener: () => void): () => void;
}
