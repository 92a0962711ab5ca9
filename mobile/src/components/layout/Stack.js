import { View } from 'react-native';
import { sharedStyle, space, useTheme } from '../../theme';

const layoutOf = sharedStyle((direction, gap, padding, align, justify, wrap, grow) => ({
  flexDirection: direction,
  gap: space[gap],
  padding: space[padding],
  alignItems: align,
  justifyContent: justify,
  ...(wrap && { flexWrap: 'wrap' }),
  ...(grow && { flex: Number(grow) }),
}));

const along = (direction, { gap, padding, align, justify, wrap, grow, style, ...rest }) => (
  <View style={[layoutOf(direction, gap, padding, align, justify, wrap, grow), style]} {...rest} />
);

/** A column. `gap` and `padding` name a step of the theme's `space`. */
export const Stack = ({ gap = 'md', ...rest }) => along('column', { gap, ...rest });

export const Inline = ({ gap = 'sm', align = 'center', ...rest }) =>
  along('row', { gap, align, ...rest });

export function Divider() {
  return <View style={{ height: 1, backgroundColor: useTheme().colors.border }} />;
}
