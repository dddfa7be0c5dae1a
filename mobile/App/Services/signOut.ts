import axios from 'axios';

import { SECOND_MS } from '@beehive/core/time';

import { secrets } from './secrets';
import { endSession, useSession } from './session';

const UNSENT_KEY = 'beehive.unsentSignOuts.v1';
const RETRY_MS = 15 * SECOND_MS;

/** A session that has ended here, of which its server has yet to hear. */
interface SignOut {
  serverUrl: string;
  token: string;
}

async function readUnsent(): Promise<SignOut[]> {
  return JSON.parse((await secrets.read(UNSENT_KEY)) ?? '[]') as SignOut[];
}

async function changeUnsent(change: (unsent: SignOut[]) => SignOut[]): Promise<void> {
  await secrets.write(UNSENT_KEY, JSON.stringify(change(await readUnsent())));
}

// Goes around `http`, which by now may speak for another account on another server.
function keepSending(signOut: SignOut): void {
  const { serverUrl, token } = signOut;
  const request = {
    headers: { Authorization: `Bearer ${token}` },
    timeout: RETRY_MS,
    validateStatus: (status: number) => status === 204 || status === 401,
  };
  axios
    .post(`${serverUrl}/auth/sign-out`, {}, request)
    .then(() => changeUnsent((unsent) => unsent.filter((other) => other.token !== token)))
    .catch(() => setTimeout(() => keepSending(signOut), RETRY_MS));
}

/** Ends the session here at once, and on the server as soon as that can be reached. */
export async function signOut(): Promise<void> {
  const { session, serverUrl } = useSession.getState();
  if (!session) return;
  const ended = { serverUrl, token: session.token };
  // A keychain that can't be written must not keep anyone signed in.
  await changeUnsent((unsent) => [...unsent, ended]).catch(() => undefined);
  const clearing = endSession('requested');
  keepSending(ended);
  await clearing;
}

/** Takes up the sign-outs that were still unsent when the app was closed. */
export async function resumeSignOuts(): Promise<void> {
  (await readUnsent()).forEach(keepSending);
}
