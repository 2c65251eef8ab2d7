export interface Ids {
  uuid(): string;
  /** 256 secure random bits, as 64 hex digits. */
  secret(): string;
}
