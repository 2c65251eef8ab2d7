/** The adapter removes every value from what it is given, so callers need not. */
export interface Crashes {
  report(error: unknown): void;
  /** Leaves a breadcrumb with a screen's route name. */
  visit(screen: string): void;
  /** Takes the server's pseudonym for the member, never the account id. */
  identify(pseudonym: string | null): void;
}
