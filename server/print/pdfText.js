import { fontFile, wordsOf } from './scripts.js';

// pdfkit wraps text in one font only, so lines that mix scripts are broken here.

const INK = { text: '#000000', muted: '#666666', accent: '#4A4A6A', red: '#C62828' };
const [LINE_HEIGHT, BASELINE, STRIKE] = [1.35, 0.98, 0.68];
const SPACE = { text: ' ', script: 'Devanagari' };

const letters = new Intl.Segmenter();
const isRightToLeft = (word) => word.some(({ script }) => script === 'Arabic');

/** Urdu's words run from the right. The font's own shaping turns the letters within each. */
function inReadingOrder(words) {
  const ordered = [];
  let start = 0;
  for (const word of words) {
    if (isRightToLeft(word)) ordered.splice(start, 0, word.toReversed());
    else start = ordered.push(word);
  }
  return ordered;
}

/** Neighbours in one font are drawn as one, which is far quicker. */
function runsOf(words) {
  const runs = [];
  for (const [index, word] of inReadingOrder(words).entries()) {
    for (const run of index > 0 ? [SPACE, ...word] : word) {
      const last = runs.at(-1);
      const joins = last?.script === run.script && (run === SPACE || last.text.endsWith(' '));
      if (joins) last.text += run.text;
      else runs.push({ ...run });
    }
  }
  return runs;
}

/** Sets paragraphs, `{ text, bold, size, ink, strike }`, in a document. */
export function createTypesetter(doc) {
  const registered = new Set();

  function inFont({ script }, { bold = false, size = 9 }) {
    const name = `${script} ${bold}`;
    if (!registered.has(name)) doc.registerFont(name, fontFile(script, bold));
    registered.add(name);
    return doc.font(name).fontSize(size);
  }

  const widthOf = (runs, style) =>
    runs.reduce((total, run) => total + inFont(run, style).widthOfString(run.text), 0);

  /** A word that is wider than the column, in pieces that fit. */
  function cut(word, style, width) {
    const pieces = [''];
    for (const { segment } of letters.segment(word.map(({ text }) => text).join(''))) {
      const longer = pieces.at(-1) + segment;
      if (pieces.at(-1) && widthOf(wordsOf(longer).flat(), style) > width) pieces.push(segment);
      else pieces[pieces.length - 1] = longer;
    }
    return pieces.flatMap(wordsOf);
  }

  function linesOf(paragraph, width) {
    const space = widthOf([SPACE], paragraph);
    const lines = [];
    const add = (word, wide) => {
      const line = lines.at(-1);
      if (!line || line.width + space + wide > width)
        return lines.push({ words: [word], width: wide });
      line.words.push(word);
      line.width += space + wide;
    };
    for (const word of wordsOf(paragraph.text)) {
      const wide = widthOf(word, paragraph);
      if (wide <= width) add(word, wide);
      else for (const piece of cut(word, paragraph, width)) add(piece, widthOf(piece, paragraph));
    }
    return lines;
  }

  /** Gives the paragraph's `height` in a column, and `draw(left, top)`. */
  return function set(paragraph, { width, align }) {
    const { size = 9, ink = 'text', strike } = paragraph;
    const lines = linesOf(paragraph, width);
    function draw(left, top) {
      doc.fillColor(INK[ink]);
      for (const [index, line] of lines.entries()) {
        const y = top + index * size * LINE_HEIGHT;
        doc.x = left + (width - line.width) * ({ right: 1, center: 0.5 }[align] ?? 0);
        if (strike) doc.rect(doc.x, y + size * STRIKE, line.width, 0.5).fill();
        for (const run of runsOf(line.words)) {
          const options = { lineBreak: false, baseline: 'alphabetic' };
          inFont(run, paragraph).text(run.text, doc.x, y + size * BASELINE, options);
        }
      }
    }
    return { height: lines.length * size * LINE_HEIGHT, draw };
  };
}
