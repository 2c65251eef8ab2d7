import type { ComponentType } from 'react';
import type { IdentityProvider } from '#core/access/signIn.ts';

export interface IdentityProof {
  idToken: string;
  /** Apple's one-time code, which lets the server revoke the grant when the account is deleted. */
  authorizationCode: string | null;
}

/** Shows the provider's own sheet, and gives null when the member closes it. */
export type AskProvider = (nonce: string) => Promise<IdentityProof | null>;

export interface ProviderButtonProps {
  scheme: 'light' | 'dark';
  height: number;
  onPress: () => void;
}

export interface ProviderSignIn {
  ask: AskProvider;
  /** The provider's own button, with the artwork that its brand rules ask for. */
  Button?: ComponentType<ProviderButtonProps>;
}

/** The providers that this phone and this build can offer. */
export type Identity = Partial<Record<IdentityProvider, ProviderSignIn>>;
