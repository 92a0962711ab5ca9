import { StyleSheet, View } from 'react-native';
import { radius, space, useTheme } from '../../theme';
import { Button } from '../basics/Button';
import { Icon } from '../basics/Icon';
import { InkContext, Text } from '../basics/Text';

const ICONS = { good: 'check-circle-outline', amber: 'alert-outline', red: 'alert-circle-outline' };

/** A toned banner. `lines` cuts its text short. `action` is a button's props: `{label, onPress, busy}`. */
export function Notice({ tone = 'info', icon, title, text, lines, action }) {
  const { tint, onTint } = useTheme().tones[tone];
  return (
    <View
      role={tone === 'red' ? 'alert' : 'status'}
      style={[styles.notice, { backgroundColor: tint }]}
    >
      <InkContext value={onTint}>
        <Icon name={icon ?? ICONS[tone] ?? 'information-outline'} />
        <View style={styles.words}>
          {title ? <Text bold>{title}</Text> : null}
          {text ? <Text lines={lines}>{text}</Text> : null}
        </View>
      </InkContext>
      {action && (
        <View style={styles.action}>
          <Button variant="text" tone={tone} {...action} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
    borderRadius: radius.card,
  },
  words: { flex: 1, paddingVertical: space.sm },
  action: { maxWidth: '40%', marginRight: -space.xs },
});
