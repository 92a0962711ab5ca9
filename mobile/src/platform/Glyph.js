import Icons from '@expo/vector-icons/MaterialCommunityIcons';
import { View } from 'react-native';

export const GLYPHS = Icons.glyphMap;

export const Glyph = ({ name, size, color }) => (
  <View
    aria-hidden
    style={{ width: size, height: size, alignItems: 'center', justifyContent: 'center' }}
  >
    <Icons name={name} size={size} color={color} />
  </View>
);
