// Runs on a worker thread: see paperFiles.js.
import { createWriteStream } from 'node:fs';
import { readFile, writeFile } from 'node:fs/promises';
import { pipeline } from 'node:stream/promises';
import decodeHeic from 'heic-decode';
import PDFDocument from 'pdfkit';
import sharp from 'sharp';
import { ensure, Refusal } from '#domain/errors.js';
import { LIMITS } from '#domain/limits.js';

// An A4 page at 200 dots to the inch.
const LONGEST_SIDE = { pixels: 2340, points: 842 };
const limitInputPixels = LIMITS.paperPixels;

// One thread, and no copy kept of a picture that is never read again.
sharp.concurrency(1);
sharp.cache(false);

function pageOf(image, { isBlackAndWhite = false } = {}) {
  const { pixels } = LONGEST_SIDE;
  const page = image
    .autoOrient()
    .flatten({ background: 'white' })
    .resize(pixels, pixels, { fit: 'inside', withoutEnlargement: true });
  // As a JPEG, a page of print takes several times the room.
  const encoded = isBlackAndWhite
    ? page.png({ colours: 4, effort: 1, dither: 0 })
    : page.jpeg({ quality: 80 });
  return encoded.toBuffer({ resolveWithObject: true });
}

async function heicPages(path) {
  const images = await decodeHeic.all({ buffer: await readFile(path) });
  try {
    const [{ width, height, decode }] = images;
    ensure(width * height <= limitInputPixels, 'unsupported_file');
    const { data } = await decode();
    return [await pageOf(sharp(data, { raw: { width, height, channels: 4 } }))];
  } finally {
    images.dispose();
  }
}

async function tiffPages(path) {
  const { pages: count = 1 } = await sharp(path, { limitInputPixels }).metadata();
  const limit = LIMITS.paperPages;
  ensure(count <= limit, 'too_many_pages', { field: 'file', params: { limit } });
  const pages = [];
  for (let page = 0; page < count; page += 1) {
    // Scanners write tags of their own, of which the library warns.
    const image = sharp(path, { page, limitInputPixels, failOn: 'error' });
    const { bitsPerSample } = await image.metadata();
    pages.push(await pageOf(image, { isBlackAndWhite: bitsPerSample === 1 }));
  }
  return pages;
}

function writePdf(path, pages) {
  const pdf = new PDFDocument({ autoFirstPage: false });
  for (const { data, info } of pages) {
    const scale = LONGEST_SIDE.points / Math.max(info.width, info.height);
    const size = [info.width * scale, info.height * scale];
    pdf.addPage({ size, margin: 0 }).image(data, 0, 0, { fit: size });
  }
  pdf.end();
  return pipeline(pdf, createWriteStream(path));
}

/** Writes a HEIC or TIFF as a JPEG or PNG, or as a PDF if it has several pages. Gives the new type. */
export async function convert({ from, to, type }) {
  const pages = await (type === 'image/tiff' ? tiffPages : heicPages)(from).catch((error) => {
    throw error.code === 'too_many_pages'
      ? error
      : new Refusal('unsupported_file', { field: 'file' });
  });
  await (pages.length > 1 ? writePdf(to, pages) : writeFile(to, pages[0].data));
  return pages.length > 1 ? 'application/pdf' : `image/${pages[0].info.format}`;
}
