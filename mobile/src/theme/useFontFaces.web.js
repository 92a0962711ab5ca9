import './fonts.css';

const fontFamily = 'Noto, sans-serif';
const FACES = {
  regular: { fontFamily, fontWeight: '400' },
  bold: { fontFamily, fontWeight: '700' },
};

/** The browser draws in its own font until ours has loaded, and no screen renders again for it. */
export const useFontFaces = () => FACES;
