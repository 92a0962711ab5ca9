import { NotoSansDevanagari_400Regular } from '@expo-google-fonts/noto-sans-devanagari/400Regular';
import { NotoSansDevanagari_700Bold } from '@expo-google-fonts/noto-sans-devanagari/700Bold';
import { useFonts } from 'expo-font';

const SYSTEM = { regular: { fontWeight: '400' }, bold: { fontWeight: '700' } };
const NOTO = {
  regular: { fontFamily: 'NotoSansDevanagari_400Regular', fontWeight: '400' },
  bold: { fontFamily: 'NotoSansDevanagari_700Bold', fontWeight: '400' },
};

/** The system's font stands in until ours has loaded, so a weak signal never holds up a screen. */
export function useFontFaces() {
  const [loaded] = useFonts({ NotoSansDevanagari_400Regular, NotoSansDevanagari_700Bold });
  return loaded ? NOTO : SYSTEM;
}
