// Cuts the fonts down for the web build. webBundle.js finds these by their names.
import fs from 'node:fs';
import path from 'node:path';

import { filesUnder, inProject } from './project.js';

const FOLDER = inProject('.cache/smallFonts');
const ICONS = inProject('node_modules/@expo/vector-icons/build/vendor/react-native-vector-icons');
const NOTO = inProject('node_modules/@expo-google-fonts/noto-sans-devanagari');

// People type names, so whole scripts stay: Latin, Devanagari, punctuation with the joiners, the
// rupee and the circle under a stray vowel mark. A browser draws anything else in its own font.
const TYPED_RANGES = [
  [0x20, 0xff],
  [0x900, 0x97f],
  [0x2000, 0x206f],
  [0x20b9, 0x20b9],
  [0x25cc, 0x25cc],
];

const charactersOf = ([first, last]) =>
  Array.from({ length: last - first + 1 }, (_, index) => String.fromCodePoint(first + index));

const appSources = () =>
  filesUnder(inProject('mobile/src'))
    .map((file) => fs.readFileSync(file, 'utf8'))
    .join('\n');

/** Any quoted word that is an icon's name counts as a use of it. */
function iconsIn(sources) {
  const glyphs = JSON.parse(fs.readFileSync(`${ICONS}/glyphmaps/MaterialCommunityIcons.json`));
  const quoted = new Set(sources.match(/(?<=['"`])[a-z0-9-]+(?=['"`])/g));
  return Object.fromEntries(Object.entries(glyphs).filter(([name]) => quoted.has(name)));
}

async function writeSubset(font, text) {
  // Imported here, because on a fresh clone this file loads before anything is installed.
  const { default: subsetFont } = await import('subset-font');
  const subset = await subsetFont(fs.readFileSync(font), text, {
    targetFormat: 'woff2',
    noHinting: true,
  });
  fs.writeFileSync(path.join(FOLDER, `${path.basename(font, '.ttf')}.woff2`), subset);
}

/** Gives the folder that holds them. */
export async function writeSmallFonts() {
  const sources = appSources();
  const icons = iconsIn(sources);
  const text = [...new Set([...TYPED_RANGES.flatMap(charactersOf), ...sources])].join('');

  fs.mkdirSync(FOLDER, { recursive: true });
  fs.writeFileSync(path.join(FOLDER, 'MaterialCommunityIcons.json'), JSON.stringify(icons));
  const iconText = String.fromCodePoint(...Object.values(icons));
  await writeSubset(`${ICONS}/Fonts/MaterialCommunityIcons.ttf`, iconText);
  for (const face of ['400Regular', '700Bold']) {
    await writeSubset(`${NOTO}/${face}/NotoSansDevanagari_${face}.ttf`, text);
  }
  return FOLDER;
}
