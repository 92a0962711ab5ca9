import { inflateSync } from 'node:zlib';

const all = (text, pattern) => [...text.matchAll(pattern)].map(([, match]) => match);
const fromUtf16 = (hex) => Buffer.from(hex.replaceAll(' ', ''), 'hex').swap16().toString('utf16le');

function contentOf(object) {
  const [, bytes] = /\/FlateDecode.*?stream\n(.*)\nendstream/s.exec(object) ?? [];
  return bytes ? inflateSync(Buffer.from(bytes, 'latin1')).toString('latin1') : object;
}

/** The text of a PDF that pdfkit made, a line for each run. Its fonts map glyphs back to letters. */
export function pdfText(pdf) {
  const source = pdf.toString('latin1');
  const objects = new Map(
    [...source.matchAll(/(\d+) 0 obj\n(.*?)\nendobj/gs)].map(([, id, body]) => [
      id,
      contentOf(body),
    ]),
  );

  function lettersOf(font) {
    const [fontId] = all(source, new RegExp(`/${font} (\\d+) 0 R`, 'g'));
    const [mapId] = all(objects.get(fontId), /\/ToUnicode (\d+) 0 R/g);
    const ranges = all(objects.get(mapId), /> \[(.*?)\]/g).join();
    return all(ranges, /<([\da-f ]*)>/g).map(fromUtf16);
  }

  // An operand names a font or a string of glyphs, and ET ends a line.
  const pages = all(source, /\/Contents (\d+) 0 R/g).map((id) => objects.get(id));
  const fonts = new Map();
  let [text, letters] = ['', []];
  for (const [, font, glyphs] of pages.join('\n').matchAll(/\/(F\d+) |<([\da-f]+)>|\bET\b/g)) {
    if (font) letters = fonts.get(font) ?? fonts.set(font, lettersOf(font)).get(font);
    else
      text += glyphs
        ? all(glyphs, /(.{4})/g)
            .map((glyph) => letters[parseInt(glyph, 16)])
            .join('')
        : '\n';
  }
  return text;
}
