import { StyleSheet, View } from 'react-native';
import { radius, space, useTheme } from '../../theme';
import { Icon } from '../basics/Icon';
import { InkContext, Text } from '../basics/Text';
import { Touchable } from '../basics/Touchable';
import { Inline } from './Stack';

export function SectionTitle({ title, icon, tone, right, variant = 'section' }) {
  return (
    <Inline>
      {icon && <Icon name={icon} tone={tone ?? 'primary'} />}
      <Text role="heading" aria-level={2} variant={variant} tone={tone} grow>
        {title}
      </Text>
      {right}
    </Inline>
  );
}

/** With `onPress` the whole card is one button, so it must hold no other. `tone` tints it and its text. */
export function Card({
  title,
  icon,
  right,
  tone,
  dense,
  gap = dense ? 'none' : 'sm',
  style,
  children,
  ...rest
}) {
  const { colors, tones, elevation } = useTheme();
  const Frame = rest.onPress ? Touchable : View;
  const ground = { backgroundColor: tone ? tones[tone].tint : colors.card, gap: space[gap] };
  return (
    <Frame style={[styles.card, dense && styles.dense, elevation, ground, style]} {...rest}>
      <InkContext value={tone ? tones[tone].onTint : null}>
        {title ? <SectionTitle title={title} icon={icon} right={right} variant="heading" /> : null}
        {children}
      </InkContext>
    </Frame>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: radius.card, padding: space.lg },
  dense: { paddingHorizontal: space.md, paddingVertical: space.sm },
});
