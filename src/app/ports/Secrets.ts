/** The Keychain or Keystore. On iOS its contents outlive an uninstall. */
export interface Secrets {
  get(name: string): Promise<string | null>;
  set(name: string, value: string): Promise<void>;
}
