export interface Haptics {
  play(feel: 'tap' | 'success'): void;
}
