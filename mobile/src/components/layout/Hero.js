import { radius, useTheme } from '../../theme';
import { InkContext, Text } from '../basics/Text';
import { Stack } from './Stack';

/** The band that opens a page of figures, with the one figure that matters most. */
export function Hero({ label, value, hint, children }) {
  const { colors } = useTheme();
  return (
    <Stack
      gap="none"
      padding="lg"
      style={{ backgroundColor: colors.hero, borderRadius: radius.card }}
    >
      <InkContext value={colors.onHero}>
        <Text>{label}</Text>
        <Text variant="hero">{value}</Text>
        {hint ? <Text>{hint}</Text> : null}
        {children}
      </InkContext>
    </Stack>
  );
}
