import { StyleSheet, View } from 'react-native';
import { radius, space, useTheme } from '../../theme';
import { Icon } from '../basics/Icon';
import { InkContext, Text } from '../basics/Text';

/** `soft` is for a second, quieter fact beside the state. */
export function StatusPill({ label, tone = 'neutral', icon, soft = false }) {
  const { color, onColor, tint, onTint } = useTheme().tones[tone];
  return (
    <View style={[styles.pill, { backgroundColor: soft ? tint : color }]}>
      <InkContext value={soft ? onTint : onColor}>
        {icon && <Icon name={icon} size={14} />}
        <Text variant="meta" bold>
          {label}
        </Text>
      </InkContext>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: 10,
    paddingVertical: 3,
    borderRadius: radius.card,
  },
});
