export interface Http {
  /** The server's origin, with no trailing slash. */
  baseUrl: string;
  fetch(url: string, init: RequestInit): Promise<Response>;
}
