import { StyleSheet, View } from 'react-native';
import { radius, useTheme } from '../../theme';
import { Row } from '../display/Row';

/** The whole row is the switch. The platform's own would be a second control nested inside it. */
export function SwitchRow({ value, onChange, ...row }) {
  const { colors, tones } = useTheme();
  const track = value
    ? {
        alignItems: 'flex-end',
        backgroundColor: tones.primary.color,
        borderColor: tones.primary.color,
      }
    : { borderColor: colors.fieldBorder };
  const thumb = { backgroundColor: value ? tones.primary.onColor : colors.fieldBorder };
  return (
    <Row
      role="switch"
      aria-checked={Boolean(value)}
      chevron={false}
      onPress={() => onChange(!value)}
      value={
        <View style={[styles.track, track]}>
          <View style={[styles.thumb, thumb]} />
        </View>
      }
      {...row}
    />
  );
}

const styles = StyleSheet.create({
  track: { width: 48, padding: 3, borderWidth: 2, borderRadius: radius.pill },
  thumb: { width: 18, height: 18, borderRadius: radius.pill },
});
