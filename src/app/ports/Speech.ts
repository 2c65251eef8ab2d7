export interface Speech {
  /** Cuts off whatever is still being said, and plays over the member's own audio. */
  say(text: string): void;
  stop(): void;
}
