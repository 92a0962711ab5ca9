import { createRequire } from 'node:module';
import { printable } from './printable.js';

const { resolve } = createRequire(import.meta.url);
const fontFile = (weight) =>
  resolve(`@expo-google-fonts/noto-sans-devanagari/${weight}/NotoSansDevanagari_${weight}.ttf`);

export const MARGIN = 40;
export const WIDTH = 515;
const PADDING = 5;
const INK = { text: '#000000', muted: '#666666', accent: '#4A4A6A' };
const GROUND = { tint: '#E8E8F0', rule: '#E0E0E0' };

export async function newDocument({ title, language }) {
  // Loaded at first use: it is large, and most runs of the server print nothing.
  const { default: PDFDocument } = await import('pdfkit');
  return new PDFDocument({
    size: 'A4',
    margins: { top: MARGIN, left: MARGIN, right: MARGIN, bottom: 0 },
    bufferPages: true,
    lang: language,
    info: { Title: title },
  })
    .registerFont('regular', fontFile('400Regular'))
    .registerFont('bold', fontFile('700Bold'));
}

const styled = (doc, { bold, size = 9, ink = 'text' }) =>
  doc
    .font(bold ? 'bold' : 'regular')
    .fontSize(size)
    .fillColor(INK[ink]);

/**
 * Lays out a row of cells, each `{ width, align, parts }`, where a part is a paragraph:
 * `{ text, bold, size, ink, strike }`. Gives its `height`, and `draw()` to put it at the cursor.
 */
export function rowOf(doc, cells, { filled = false, ruled = false } = {}) {
  const measured = cells.map(({ width, align, parts }) => {
    const box = { width: width - 2 * PADDING, align };
    const paragraphs = parts
      .filter((part) => part?.text)
      .map((part) => ({ ...part, text: printable(part.text) }));
    const height = paragraphs.reduce(
      (total, part) => total + styled(doc, part).heightOfString(part.text, box),
      0,
    );
    return { width, box, paragraphs, height };
  });
  const height = Math.max(...measured.map((cell) => cell.height)) + 2 * PADDING;

  function draw() {
    const top = doc.y;
    if (filled) doc.rect(MARGIN, top, WIDTH, height).fill(GROUND.tint);
    if (ruled) doc.rect(MARGIN, top + height, WIDTH, 0.5).fill(GROUND.rule);
    let left = MARGIN + PADDING;
    for (const { width, box, paragraphs } of measured) {
      doc.y = top + PADDING;
      for (const { text, strike, ...style } of paragraphs) {
        styled(doc, style).text(text, left, doc.y, { ...box, strike });
      }
      left += width;
    }
    doc.y = top + height;
  }
  return { height, draw };
}
