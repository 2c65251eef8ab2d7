import type { Secrets } from '#app/ports/Secrets.ts';
import { setting } from './setting.ts';

export function browserSecrets(): Secrets {
  const keychain = setting<Partial<Record<string, string>>>('keychain', {});

  function write(name: string, value: string) {
    keychain.set({ ...keychain.get(), [name]: value });
    return Promise.resolve();
  }

  return {
    get: (name) => Promise.resolve(keychain.get()[name] ?? null),
    set: write,
  };
}
