import type { SecretStore } from './SecretStore';

// A browser has no keychain. The server's content security policy keeps other scripts out of this origin.
export const secrets: SecretStore = {
  read: async (key) => localStorage.getItem(key),
  write: async (key, value) => localStorage.setItem(key, value),
  remove: async (key) => localStorage.removeItem(key),
};
