export interface AppleGrant {
  clientId: string;
  refreshToken: string;
}

/** Apple asks that deleting an account also ends the app's access to the Apple Account. */
export interface AppleGrants {
  /** Null when Apple refuses the code. Rejects if Apple is away. */
  exchange(authorizationCode: string, clientId: string): Promise<AppleGrant | null>;
  revoke(grant: AppleGrant): Promise<void>;
}
