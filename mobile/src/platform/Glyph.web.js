import GLYPHS from '@expo/vector-icons/build/vendor/react-native-vector-icons/glyphmaps/MaterialCommunityIcons.json';

export { GLYPHS };

// The library's own component searches the page's style sheets each time that an icon is drawn.
export const Glyph = ({ name, size, color }) => (
  <span style={{ font: `${size}px/1 Icons`, color, userSelect: 'none' }}>
    {String.fromCodePoint(GLYPHS[name] ?? 0)}
  </span>
);
