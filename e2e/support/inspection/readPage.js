/**
 * Runs in the page, so it can use nothing from outside itself. Gives the `words` of the screen or
 * sheet in front, screen readers' labels among them, and the `faults` in how its text is laid out.
 */
export function readPage() {
  const SLACK = 1.5;
  const root = [...document.querySelectorAll('[aria-modal="true"]')].at(-1) ?? document.body;
  const isInFront = (element) =>
    element.checkVisibility({ visibilityProperty: true }) &&
    !element.closest('[aria-hidden="true"]');
  const range = document.createRange();
  function boxesOf(node, from = 0, to = node.length) {
    range.setStart(node, from);
    range.setEnd(node, to);
    return [...range.getClientRects()].filter(({ width }) => width > 0);
  }
  const partsOf = (node, pattern) =>
    [...node.data.matchAll(pattern)].map(({ 0: word, index }) => ({
      word,
      boxes: boxesOf(node, index, index + word.length),
    }));

  const SIDES = { overflowX: ['left', 'right'], overflowY: ['top', 'bottom'] };
  /** The nearest ancestor that hides part of the box where no scrolling can reach it. */
  function clipperOf(element, box) {
    for (const [axis, [start, end]] of Object.entries(SIDES)) {
      for (let frame = element; frame; frame = frame.parentElement) {
        const overflow = getComputedStyle(frame)[axis];
        if (overflow === 'auto' || overflow === 'scroll') break;
        if (overflow === 'visible' && !frame.matches('button, html')) continue;
        const edge = frame.getBoundingClientRect();
        if (box[start] < edge[start] - SLACK || box[end] > edge[end] + SLACK) return frame;
      }
    }
    return null;
  }
  const scrollerOf = (element) =>
    element &&
    (/auto|scroll/.test(getComputedStyle(element).overflow)
      ? element
      : scrollerOf(element.parentElement));
  // A card or a picker may end a text with an ellipsis, since a tap opens the whole of it.
  const isPreview = (clipper) =>
    getComputedStyle(clipper).textOverflow === 'ellipsis' && clipper.closest('button');

  const words = [];
  const faults = [];
  const lines = [];
  const walker = document.createTreeWalker(root, NodeFilter.SHOW_TEXT);
  for (let node = walker.nextNode(); node; node = walker.nextNode()) {
    const { data: text, parentElement: element } = node;
    if (!text.trim() || !isInFront(element)) continue;
    words.push(text);
    // A map's labels lie wherever their trucks are.
    if (element.closest('.maplibregl-map')) continue;

    const scroller = scrollerOf(element);
    const whole = boxesOf(node);
    const wraps = whole.length > 1;
    // The space at the end of a wrapped line may hang over the edge, so words are measured instead.
    const boxes = wraps ? partsOf(node, /\S+/g).flatMap((part) => part.boxes) : whole;
    for (const box of boxes) {
      const clipper = clipperOf(element, box);
      if (!clipper) lines.push({ text, box, node, scroller });
      else if (!isPreview(clipper)) faults.push(`clipped: ${text}`);
    }
    for (const { word, boxes } of wraps ? partsOf(node, /[\p{L}\p{M}\d₹,.]+/gu) : []) {
      if (boxes.some(({ top }) => top !== boxes[0].top))
        faults.push(`broken across lines: ${word}`);
    }
  }

  const shared = (a, b, [start, end]) => Math.min(a[end], b[end]) - Math.max(a[start], b[start]);
  for (const [index, a] of lines.entries()) {
    for (const b of lines.slice(index + 1)) {
      if (a.node === b.node || a.scroller !== b.scroller) continue;
      if (Object.values(SIDES).every((sides) => shared(a.box, b.box, sides) > SLACK)) {
        faults.push(`overlapping: ${a.text} / ${b.text}`);
      }
    }
  }

  for (const name of ['aria-label', 'placeholder', 'alt']) {
    const labelled = [...root.querySelectorAll(`[${name}]`)].filter(isInFront);
    words.push(...labelled.map((element) => element.getAttribute(name)));
  }
  return { words, faults };
}
