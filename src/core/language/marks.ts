import { distinct } from '#core/lists.ts';
import type { Mark, Span } from './phrases.ts';
import type { Reading } from './reader.ts';
import type { Word } from './words.ts';

export type { Span };

export function marksOf<Tag extends string, Wanted extends Tag>(
  { marks }: Reading<Tag>,
  ...tags: readonly Wanted[]
): Mark<Wanted>[] {
  return marks.filter((mark): mark is Mark<Wanted> => isOneOf(mark.tag, tags));
}

export function has<Tag extends string>(
  { marks }: Reading<Tag>,
  ...tags: readonly NoInfer<Tag>[]
): boolean {
  return marks.some(({ tag }) => tags.includes(tag));
}

export function isOneOf<Tag extends string>(tag: string, tags: readonly Tag[]): tag is Tag {
  return (tags as readonly string[]).includes(tag);
}

/** The values of these marks that are among the given ones, once each and in the order found. */
export function valuesOf<Value extends string>(
  marks: readonly Mark[],
  among: readonly Value[],
): Value[] {
  const values = marks.map(({ value }) => value).filter((value) => isOneOf(value, among));
  return distinct(values);
}

export function tagsOf<Tag extends string>(table: Readonly<Record<Tag, unknown>>): Tag[] {
  return Object.keys(table) as Tag[];
}

export function covers(outer: Span, inner: Span): boolean {
  return outer.start <= inner.start && inner.end <= outer.end;
}

/** Whether these words are part of the phrase itself, and not just inside one of its gaps. */
export function includes(phrase: Mark, inner: Span): boolean {
  return covers(phrase, inner) && !phrase.gaps.some((gap) => covers(gap, inner));
}

export function overlaps(one: Span, other: Span): boolean {
  return one.start < other.end && other.start < one.end;
}

export function wordsBetween(one: Span, other: Span): number {
  return Math.max(0, one.start - other.end, other.start - one.end);
}

export function wordsOf({ words }: Reading, { start, end }: Span): Word[] {
  return words.slice(start, end);
}

function clauseOf({ words }: Reading, { start }: Span): number {
  return words[start]?.clause ?? 0;
}

export function sentenceOf({ words }: Reading, { start }: Span): number {
  return words[start]?.sentence ?? 0;
}

export function inSameClause(reading: Reading, one: Span, other: Span): boolean {
  return clauseOf(reading, one) === clauseOf(reading, other);
}

export function inSameSentence(reading: Reading, one: Span, other: Span): boolean {
  return sentenceOf(reading, one) === sentenceOf(reading, other);
}

/** Whether the clause of this span holds any of these. */
export function isBeside<Tag extends string>(
  reading: Reading<Tag>,
  span: Span,
  ...tags: readonly NoInfer<Tag>[]
): boolean {
  return reading.marks.some((mark) => tags.includes(mark.tag) && inSameClause(reading, mark, span));
}

/** In one clause, with no "and" between them. */
export function inSameBreath(reading: Reading, one: Span, other: Span): boolean {
  if (!inSameClause(reading, one, other)) return false;

  for (let at = Math.min(one.end, other.end); at < Math.max(one.start, other.start); at += 1) {
    if (reading.words[at]?.text === 'and') return false;
  }
  return true;
}

/** `opensAnother` can cut them finer. */
export function clausesOf(
  { words }: Reading,
  opensAnother: (at: number) => boolean = () => false,
): Span[] {
  const clauses: Span[] = [];
  words.forEach(({ clause }, at) => {
    const open = clauses.at(-1);
    if (open && words[open.start]?.clause === clause && !opensAnother(at)) open.end = at + 1;
    else clauses.push({ start: at, end: at + 1 });
  });
  return clauses;
}

export function asTyped({ typed, words }: Reading, { start, end }: Span): string {
  return typed.slice(words[start]?.from, words[end - 1]?.to);
}

export function keepMarks<Tag extends string>(
  reading: Reading<Tag>,
  isKept: (mark: Mark<Tag>) => boolean,
): Reading<Tag> {
  return { ...reading, marks: reading.marks.filter(isKept) };
}

/** Drops each mark that lies inside a longer one, as "lower" does in "lower back". */
export function keepLongest<Tag extends string>(
  reading: Reading<Tag>,
  mayHide: (outer: Mark<Tag>, inner: Mark<Tag>) => boolean = () => true,
): Reading<Tag> {
  const hides = (outer: Mark<Tag>, inner: Mark<Tag>) =>
    includes(outer, inner) && !covers(inner, outer) && mayHide(outer, inner);

  return keepMarks(reading, (inner) => !reading.marks.some((outer) => hides(outer, inner)));
}
