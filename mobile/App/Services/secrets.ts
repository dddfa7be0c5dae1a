import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';

import type { SecretStore } from './SecretStore';

export const secrets: SecretStore = {
  async read(key) {
    const entry = await getGenericPassword({ service: key });
    return entry ? entry.password : null;
  },
  async write(key, value) {
    // The background check for alerts reads the token while the phone is locked.
    const accessible = ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY;
    await setGenericPassword(key, value, { service: key, accessible });
  },
  async remove(key) {
    await resetGenericPassword({ service: key });
  },
};
