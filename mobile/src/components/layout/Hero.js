import { useContext } from 'react';
import { PaneContext, radius, space, TOUCH_TARGET, useTheme } from '../../theme';
import { InkContext, Text } from '../basics/Text';
import { Stack } from './Stack';

const LINE = {
  minHeight: TOUCH_TARGET,
  flexDirection: 'row',
  flexWrap: 'wrap',
  alignItems: 'center',
  columnGap: space.md,
  paddingVertical: space.xs,
};

/**
 * The band that opens a page of figures, with the one figure that matters most. `overList`, it is
 * one line on a desk.
 */
export function Hero({ label, value, hint, overList, children }) {
  const { colors } = useTheme();
  const isLine = useContext(PaneContext) !== 'phone' && overList;
  return (
    <Stack
      gap="none"
      padding="lg"
      style={[{ backgroundColor: colors.hero, borderRadius: radius.card }, isLine && LINE]}
    >
      <InkContext value={colors.onHero}>
        <Text>{label}</Text>
        <Text variant={isLine ? 'figure' : 'hero'}>{value}</Text>
        {hint ? <Text>{hint}</Text> : null}
        {children}
      </InkContext>
    </Stack>
  );
}
