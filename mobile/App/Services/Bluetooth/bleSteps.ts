import { BleError, BleErrorCode } from 'react-native-ble-plx';

import { BluetoothError, type LinkFailure } from '@beehive/core/bluetooth/failure';

const FAILURES: Partial<Record<BleErrorCode, LinkFailure>> = {
  [BleErrorCode.BluetoothUnsupported]: 'unsupported',
  [BleErrorCode.BluetoothUnauthorized]: 'permission_denied',
  [BleErrorCode.BluetoothPoweredOff]: 'radio_off',
  [BleErrorCode.LocationServicesDisabled]: 'location_off',
};

/** Most of the library's codes say only that a step failed, so each step says what that means. */
export function linkFailureOf(error: unknown, otherwise: LinkFailure): LinkFailure {
  return (error instanceof BleError && FAILURES[error.errorCode]) || otherwise;
}

interface StepLimits {
  signal: AbortSignal;
  /** What an error of the library means here. */
  failure: LinkFailure;
  timeoutMs?: number;
  /** What running out of time means, if not the same. */
  timeoutFailure?: LinkFailure;
}

/** Waits for a native call, which may never settle, and turns every way it can fail into a `BluetoothError`. */
export function step<Result>(call: Promise<Result>, limits: StepLimits): Promise<Result> {
  const { signal, failure, timeoutMs, timeoutFailure = failure } = limits;
  let stopWatching = (): void => undefined;
  return new Promise<Result>((resolve, reject) => {
    const cancel = (): void => reject(new BluetoothError('cancelled'));
    const timer = timeoutMs && setTimeout(() => reject(new BluetoothError(timeoutFailure)), timeoutMs);
    signal.addEventListener('abort', cancel);
    stopWatching = () => {
      if (timer) clearTimeout(timer);
      signal.removeEventListener('abort', cancel);
    };
    if (signal.aborted) cancel();
    call.then(resolve, (error) => reject(new BluetoothError(linkFailureOf(error, failure))));
  }).finally(() => stopWatching());
}

/** For a call whose failure changes nothing, such as releasing what is already gone. */
export function bestEffort(call: Promise<unknown>): Promise<unknown> {
  return call.catch(() => undefined);
}
