import { fontFile, isRightToLeft, MAIN_SCRIPT, runsOf } from './scripts.js';

// pdfkit's own `text` wraps in one font only, and shapes every new figure afresh, which made a long
// statement three times as slow. So lines are broken here and written as PDF operators, and pdfkit
// shapes and embeds the fonts. That takes its private `_font`, so its version is pinned.

const COLOURS = {
  text: '000000',
  muted: '666666',
  accent: '4A4A6A',
  red: 'C62828',
  tint: 'E8E8F0',
  rule: 'E0E0E0',
};
const [LINE_HEIGHT, BASELINE, STRIKE] = [1.35, 0.98, 0.68];
const UNITS_PER_EM = 1000;

const round = (number) => Math.round(number * 100) / 100;

const FILL = Object.fromEntries(
  Object.entries(COLOURS).map(([name, hex]) => [
    name,
    `${[...Buffer.from(hex, 'hex')].map((part) => round(part / 255)).join(' ')} rg`,
  ]),
);

export const box = (colour, ...sides) => `${FILL[colour]} ${sides.map(round).join(' ')} re f\n`;

// Letters are shaped together. Digits and signs stand alone, so that no figure needs shaping.
const PIECE = /[\p{L}\p{M}\u200c\u200d]+|\S/gu;
const graphemes = new Intl.Segmenter();

/** A glyph inside a TJ array, moved to where the shaper put it. */
function placed(glyph, { xOffset, yOffset, xAdvance, advanceWidth }) {
  const shift = (units) => round(units) || '';
  const shown = `${shift(-xOffset)}<${glyph}>${shift(xOffset + advanceWidth - xAdvance)} `;
  return yOffset ? `]TJ ${round(yOffset) / UNITS_PER_EM} Ts[${shown}]TJ 0 Ts[` : shown;
}

const joined = (pieces) => ({
  glyphs: pieces.reduce((all, { glyphs }) => all + glyphs, ''),
  ems: pieces.reduce((all, { ems }) => all + ems, 0),
});

/** Shaping reorders Indian letters, so a reader is told what was typed, for search and copying. */
function searchable(text, { glyphs, ems }) {
  if (!/[\u0900-\u0d7f]/.test(text)) return { glyphs, ems };
  const typed = Buffer.from(`\ufeff${text}`, 'utf16le').swap16().toString('hex').toUpperCase();
  return { glyphs: `]TJ /Span<</ActualText<${typed}>>>BDC[${glyphs}]TJ EMC[`, ems };
}

/** One weight of every script's font. `shape(word)` gives its `glyphs` for a TJ array, and its width in `ems`. */
function createFace(doc, bold, used) {
  const fontOf = (script) => {
    const font = doc.font(fontFile(script, bold))._font;
    used.add(font);
    return font;
  };
  const select = (font) => `/${font.id} 1 Tf`;
  const main = select(fontOf(MAIN_SCRIPT));

  function shapeRun({ text, script }) {
    const font = fontOf(script);
    const [ids, positions] = font.encode(text);
    const glyphs = ids.map((id, index) => placed(id, positions[index])).join('');
    return {
      glyphs: script === MAIN_SCRIPT ? glyphs : `]TJ ${select(font)}[${glyphs}]TJ ${main}[`,
      ems: positions.reduce((total, { xAdvance }) => total + xAdvance, 0) / UNITS_PER_EM,
    };
  }

  const known = new Map();
  function shapePiece(text) {
    if (!known.has(text)) {
      const runs = runsOf(text).map(shapeRun);
      known.set(
        text,
        isRightToLeft(text) ? joined(runs.reverse()) : searchable(text, joined(runs)),
      );
    }
    return known.get(text);
  }

  const shape = (word) =>
    isRightToLeft(word)
      ? { ...shapePiece(word), isRightToLeft: true }
      : joined(word.match(PIECE).map(shapePiece));
  return { main, shape, space: shapePiece(' ') };
}

/** A word that is wider than the column, in parts that fit. */
function cut(word, { shape }, ems) {
  const parts = [''];
  for (const { segment } of graphemes.segment(word)) {
    if (parts.at(-1) && shape(parts.at(-1) + segment).ems > ems) parts.push(segment);
    else parts[parts.length - 1] += segment;
  }
  return parts.map(shape);
}

function linesOf(text, face, ems) {
  const lines = [];
  function add(word) {
    let line = lines.at(-1);
    if (!line || line.ems + face.space.ems + word.ems > ems) {
      lines.push((line = { words: [], ems: -face.space.ems, turnsAt: 0 }));
    }
    line.ems += face.space.ems + word.ems;
    // Urdu's words run from the right, so each goes before its neighbours.
    if (word.isRightToLeft) line.words.splice(line.turnsAt, 0, word.glyphs);
    else line.turnsAt = line.words.push(word.glyphs);
  }
  for (const word of text.match(/\S+/g) ?? []) {
    const shaped = face.shape(word);
    if (shaped.ems > ems) cut(word, face, ems).forEach(add);
    else if (shaped.glyphs) add(shaped);
  }
  return lines;
}

export function createTypesetter(doc) {
  const used = new Set();
  const [regular, heavy] = [false, true].map((bold) => createFace(doc, bold, used));

  /** Gives a paragraph's `height` in a column, and `draw(left, top)`, which gives its operators. */
  function set({ text, bold, size = 9, ink = 'text', strike }, { width, align }) {
    const face = bold ? heavy : regular;
    const lines = linesOf(text, face, width / size);
    const drawLine = (left, top) => (drawn, line, index) => {
      const x = left + (width - line.ems * size) * ({ right: 1, center: 0.5 }[align] ?? 0);
      const y = top + index * size * LINE_HEIGHT;
      const place = `${size} 0 0 -${size} ${round(x)} ${round(y + size * BASELINE)} Tm`;
      const struck = strike ? box(ink, x, y + size * STRIKE, line.ems * size, 0.5) : '';
      return `${drawn}${struck}${FILL[ink]} BT ${face.main} ${place}[${line.words.join(face.space.glyphs)}]TJ ET\n`;
    };
    return {
      height: lines.length * size * LINE_HEIGHT,
      draw: (left, top) => lines.reduce(drawLine(left, top), ''),
    };
  }

  function writePage(operators) {
    for (const font of used) doc.page.fonts[font.id] = font.ref();
    doc.addContent(operators);
  }
  return { set, writePage };
}
