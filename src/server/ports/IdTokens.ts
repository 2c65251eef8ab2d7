export interface IdClaims {
  /** The provider's lasting id for the person. Their email address can change; this cannot. */
  subject: string;
  /** The client that the token was made for. */
  audience: string;
  /** Null unless the provider has verified it. */
  email: string | null;
  nonce: string | null;
  expiresAtMs: number;
}

export interface IdTokens {
  /** Null for a token that is forged, expired or not for us. Rejects if the provider is away. */
  verify(idToken: string): Promise<IdClaims | null>;
}
