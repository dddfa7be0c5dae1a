import { create } from 'zustand';

import { type Session, sessionSchema } from '@beehive/core/api/account';
import { DEFAULT_SERVER_URL } from 'App/Config/server';

import { secrets } from './secrets';

const SESSION_KEY = 'beehive.session.v1';
// Kept beside the token, so that a reinstall can't leave a token to be sent to another server.
const SERVER_KEY = 'beehive.server.v1';

/** `expired` is a 401: the same user is likely to sign in again. */
export type SignOutReason = 'requested' | 'expired' | 'deleted';
type SignOutListener = (ended: Session, reason: SignOutReason) => void | Promise<void>;

interface SessionState {
  isRestored: boolean;
  session: Session | null;
  /** With no slash at its end. */
  serverUrl: string;
  signOutReason: SignOutReason | null;
}

/** A hook, and outside React a store with `getState` and `subscribe`. */
export const useSession = create<SessionState>(() => ({
  isRestored: false,
  session: null,
  serverUrl: DEFAULT_SERVER_URL,
  signOutReason: null,
}));

const signOutListeners = new Set<SignOutListener>();

/** Reads the keychain unless that is done. A background task calls this before it uses the API. */
export async function restoreSession(): Promise<Session | null> {
  if (!useSession.getState().isRestored) {
    const [saved, serverUrl] = await Promise.all([secrets.read(SESSION_KEY), secrets.read(SERVER_KEY)]);
    useSession.setState({
      isRestored: true,
      session: saved ? sessionSchema.parse(JSON.parse(saved)) : null,
      serverUrl: serverUrl ?? DEFAULT_SERVER_URL,
    });
  }
  return useSession.getState().session;
}

export function chooseServer(serverUrl: string): void {
  useSession.setState({ serverUrl });
}

export async function startSession(session: Session): Promise<void> {
  await secrets.write(SERVER_KEY, useSession.getState().serverUrl);
  await secrets.write(SESSION_KEY, JSON.stringify(session));
  useSession.setState({ isRestored: true, session, signOutReason: null });
}

export async function endSession(reason: SignOutReason): Promise<void> {
  const { session } = useSession.getState();
  if (!session) return;
  useSession.setState({ session: null, signOutReason: reason });
  await Promise.allSettled([
    secrets.remove(SESSION_KEY),
    ...[...signOutListeners].map(async (listener) => listener(session, reason)),
  ]);
}

/** Lets a module drop what it keeps for an account. Returns the way to stop listening. */
export function onSignOut(listener: SignOutListener): () => void {
  signOutListeners.add(listener);
  return () => signOutListeners.delete(listener);
}
