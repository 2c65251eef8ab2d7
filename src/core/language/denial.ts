import type { Span } from './marks.ts';
import type { Reading } from './reader.ts';

/** How far a "no" reaches. It stops at the first word that is not named here. */
interface DenialScope {
  /** Whether the word at this place denies what follows it. */
  denies: (at: number) => boolean;
  /** Words that it passes over: "not *had any* dizziness". */
  passesOver: (at: number) => boolean;
  /** Words of the other things in a list: "no *nausea*, *dizziness* or pain". */
  isListed: (at: number) => boolean;
  /** The words that make a run of things one list. */
  joiners: ReadonlySet<string>;
}

const MAX_REACH = 16;

/** "No nausea, dizziness or pain" denies all three. "No nausea, dizzy" denies only the first. */
function listGoesOn({ words }: Reading, { start, end }: Span, scope: DenialScope): boolean {
  for (let at = end; at < end + MAX_REACH; at += 1) {
    if (words[at]?.sentence !== words[start]?.sentence) break;
    if (scope.joiners.has(words[at]?.text ?? '')) return true;
    if (!scope.isListed(at)) break;
  }
  return false;
}

/** The place of the word that denies this span, or null if nothing does. */
export function denierOf(reading: Reading, span: Span, scope: DenialScope): number | null {
  const { words } = reading;
  let isInList = listGoesOn(reading, span, scope);

  for (let at = span.start - 1; at >= span.start - MAX_REACH; at -= 1) {
    if (words[at]?.sentence !== words[span.start]?.sentence) break;

    const isListItem = isInList && scope.isListed(at);
    // "Avoid: squats" is a heading, which reaches past its colon.
    const isHeading = reading.typed.charAt(words[at]?.to ?? 0) === ':' && words[at]?.text !== 'no';
    if (words[at + 1]?.afterPause && !isListItem && !isHeading) break;
    if (scope.denies(at)) return at;

    if (scope.joiners.has(words[at]?.text ?? '')) isInList = true;
    else if (!isListItem && !scope.passesOver(at)) break;
  }
  return null;
}

export function isWithin(spans: readonly Span[], at: number): boolean {
  return spans.some(({ start, end }) => start <= at && at < end);
}
