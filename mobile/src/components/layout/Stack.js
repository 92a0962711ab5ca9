import { View } from 'react-native';
import { space, useTheme } from '../../theme';

/** A column. `gap` and `padding` name a step of the theme's `space`. */
export function Stack({ gap = 'md', padding, align, justify, grow, style, ...rest }) {
  const layout = {
    gap: space[gap],
    padding: space[padding],
    alignItems: align,
    justifyContent: justify,
  };
  return <View style={[layout, grow && { flex: Number(grow) }, style]} {...rest} />;
}

export function Inline({ gap = 'sm', align = 'center', wrap, style, ...rest }) {
  const row = { flexDirection: 'row', flexWrap: wrap ? 'wrap' : 'nowrap' };
  return <Stack gap={gap} align={align} style={[row, style]} {...rest} />;
}

export function Divider() {
  return <View style={{ height: 1, backgroundColor: useTheme().colors.border }} />;
}
