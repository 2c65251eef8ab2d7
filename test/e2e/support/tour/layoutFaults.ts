/**
 * What is wrong with the layout of the screen or sheet in front, as sentences.
 * It runs inside the page, so all that it uses is declared within it.
 */
export function layoutFaults(minTarget: number): string[] {
  const SLACK = 1;
  /** The share of a line's box, above and below, that its letters leave empty. */
  const LEADING = 0.2;
  const WORDS = /[^\s/–-]+/g;

  const front =
    [...document.querySelectorAll('[aria-modal]')].at(-1) ?? document.getElementById('app');
  const faults = new Set<string>();
  const report = (fault: string, subject: string) =>
    faults.add(`${fault}: "${subject.trim().slice(0, 40)}"`);

  const lineage = (element: Element) =>
    element ? [element, ...lineage(element.parentElement)] : [];
  const scrolls = (element: Element) => getComputedStyle(element).overflowY === 'auto';
  const isScreenBehind = (element: Element) =>
    element.ariaHidden === 'true' && element.clientWidth === innerWidth;
  const isShown = (element: Element) =>
    element.checkVisibility({ opacityProperty: true }) && !lineage(element).some(isScreenBehind);
  const shown = (selector: string) => [...front.querySelectorAll(selector)].filter(isShown);

  function linesOf(node: Text, from = 0, to = node.length) {
    const range = new Range();
    range.setStart(node, from);
    range.setEnd(node, to);
    return [...range.getClientRects()]
      .filter(({ width }) => width > SLACK)
      .map(({ left, right, top, bottom, height }) => ({
        left,
        right,
        top: top + height * LEADING,
        bottom: bottom - height * LEADING,
      }));
  }

  function readTexts() {
    const texts = [];
    const walker = document.createTreeWalker(front, NodeFilter.SHOW_TEXT);
    while (walker.nextNode()) {
      const node = walker.currentNode as Text;
      if (!isShown(node.parentElement)) continue;

      const words = [...node.data.matchAll(WORDS)].map(({ 0: word, index }) => ({
        word,
        pieces: linesOf(node, index, index + word.length),
      }));
      const parents = lineage(node.parentElement);
      const boxes = words.flatMap(({ pieces }) => pieces);
      texts.push({ text: node.data, words, boxes, parents, scroller: parents.find(scrolls) });
    }
    return texts;
  }

  function checkWords({ words }) {
    for (const { word, pieces } of words) {
      if (pieces.some(({ top }) => top > pieces[0].bottom)) report('A word is broken', word);
    }
  }

  /** Text stays within each box that would cut it off or that has an edge to see. */
  function checkFit({ text, boxes, parents, scroller }) {
    for (const parent of parents) {
      const { overflowX, backgroundColor, borderLeftWidth } = getComputedStyle(parent);
      const isPainted = backgroundColor !== 'rgba(0, 0, 0, 0)' || borderLeftWidth !== '0px';
      if (overflowX === 'visible' && !isPainted) continue;

      const { left, right, top, bottom } = parent.getBoundingClientRect();
      if (boxes.some((box) => box.left < left - SLACK || box.right > right + SLACK)) {
        report('Text overflows sideways', text);
      }
      if (parent === scroller || parent === document.body) return;
      if (boxes.some((box) => box.top < top - SLACK || box.bottom > bottom + SLACK)) {
        report('Text is clipped', text);
      }
    }
  }

  function checkOverlap(one, others) {
    const meet = (a, b) =>
      Math.min(a.right, b.right) - Math.max(a.left, b.left) > SLACK &&
      Math.min(a.bottom, b.bottom) - Math.max(a.top, b.top) > SLACK;
    for (const { text, boxes, scroller } of others) {
      if (scroller === one.scroller && boxes.some((a) => one.boxes.some((b) => meet(a, b)))) {
        report(`"${one.text}" overlaps`, text);
      }
    }
  }

  function checkField(field: HTMLInputElement) {
    const pen = new OffscreenCanvas(1, 1).getContext('2d');
    const { fontSize, fontFamily } = getComputedStyle(field);
    pen.font = `${fontSize} ${fontFamily}`;
    const text = field.value || field.placeholder;
    if (pen.measureText(text).width > field.clientWidth + SLACK) report('A field cuts off', text);
  }

  function checkControl(control: Element) {
    const name = control.ariaLabel ?? control.textContent;
    const { left, right, width, height } = control.getBoundingClientRect();
    if (!control.matches('[role], button, a, input, textarea')) {
      report('A control has no role', name);
    }
    if (name.trim() === '') report('A control has no name', control.outerHTML);
    if (Math.round(Math.min(width, height)) < minTarget) {
      report(`A control is ${Math.round(width)} by ${Math.round(height)}`, name);
    }
    if (left < -SLACK || right > innerWidth + SLACK) report('A control is off the side', name);
  }

  readTexts().forEach((text, index, texts) => {
    checkWords(text);
    checkFit(text);
    checkOverlap(text, texts.slice(index + 1));
  });
  shown('input').forEach(checkField);
  for (const element of shown('[tabindex], button, a, input, textarea')) {
    if (element.matches('video')) continue;
    if (!scrolls(element) || element.matches('textarea')) {
      checkControl(element);
    } else if (element.scrollWidth > element.clientWidth + SLACK) {
      report('The screen overflows sideways', element.textContent);
    }
  }
  return [...faults];
}
