import type * as Keychain from 'react-native-keychain';
import type { Secrets } from '#app/ports/Secrets.ts';

type Library = Pick<
  typeof Keychain,
  'getGenericPassword' | 'setGenericPassword' | 'ACCESSIBLE' | 'STORAGE_TYPE'
>;

export function keychainSecrets(keychain: Library): Secrets {
  return {
    async get(name) {
      const entry = await keychain.getGenericPassword({ service: name });
      return entry ? entry.password : null;
    },

    async set(name, value) {
      const saved = await keychain.setGenericPassword(name, value, {
        service: name,
        // Like the database that they belong with, secrets stay out of backups.
        accessible: keychain.ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
        storage: keychain.STORAGE_TYPE.AES_GCM_NO_AUTH,
      });
      if (!saved) throw new Error('The keychain refused to save');
    },
  };
}
