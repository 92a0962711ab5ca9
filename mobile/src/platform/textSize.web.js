const USUAL_FONT_SIZE = 16;
const SCALE = parseFloat(getComputedStyle(document.documentElement).fontSize) / USUAL_FONT_SIZE;

export const useFontScale = () => SCALE;

/** React Native's sizes are pixels, which the browser's font size setting leaves alone. */
export function atUsersSize({ fontSize, lineHeight }, mostScale = Infinity) {
  const scale = Math.min(SCALE, mostScale);
  return { fontSize: fontSize * scale, lineHeight: lineHeight * scale };
}
