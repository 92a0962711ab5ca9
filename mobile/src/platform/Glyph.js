import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';

export const Glyph = MaterialCommunityIcons;
export const GLYPHS = MaterialCommunityIcons.glyphMap;
