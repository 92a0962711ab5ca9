import GLYPHS from '@expo/vector-icons/build/vendor/react-native-vector-icons/glyphmaps/MaterialCommunityIcons.json';

export { GLYPHS };

// The library's own component searches the page's style sheets each time that an icon is drawn.
export const Glyph = ({ name, size, color }) => (
  <div aria-hidden className="icon" style={{ fontSize: size, color }}>
    {String.fromCodePoint(GLYPHS[name] ?? 0)}
  </div>
);
