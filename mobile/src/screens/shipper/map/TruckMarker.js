import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Age, Icon, Text } from '../../../components';
import { radius, space, TOUCH_TARGET, useTheme } from '../../../theme';

/** A flag whose foot stands on a truck's last position. It counts any others that stand close by. */
export function TruckMarker({ trucks }) {
  const { t } = useTranslation();
  const [{ number, position }] = trucks;
  const { length: count } = trucks;
  const { tones, colors, elevation } = useTheme();
  const isDelayed = trucks.some(({ tripStatus }) => tripStatus === 'delayed');
  const { color, onColor } = tones[isDelayed ? 'amber' : 'primary'];
  const ink = { color: onColor };
  return (
    <View style={styles.marker}>
      <View
        style={[styles.flag, elevation, { backgroundColor: color, borderColor: colors.background }]}
      >
        <Icon name={isDelayed ? 'truck-alert' : 'truck'} color={onColor} />
        <View>
          <Text variant="meta" bold style={ink}>
            {count > 1 ? t('map.trucks', { count }) : `#${number}`}
          </Text>
          <Text variant="meta" style={ink}>
            {count > 1 ? t('map.seeTrucks') : <Age since={position.at} />}
          </Text>
        </View>
      </View>
      <View style={[styles.foot, { borderTopColor: color }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  marker: { minHeight: TOUCH_TARGET, alignItems: 'center', justifyContent: 'flex-end' },
  flag: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: space.sm,
    paddingVertical: 1,
    borderWidth: 1,
    borderRadius: radius.input,
  },
  foot: {
    marginTop: -1,
    borderTopWidth: 9,
    borderLeftWidth: 6,
    borderRightWidth: 6,
    borderLeftColor: 'transparent',
    borderRightColor: 'transparent',
  },
});
