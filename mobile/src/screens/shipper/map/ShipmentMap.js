import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconButton, Text } from '../../../components';
import { radius, space, useTheme } from '../../../theme';
import { MapCanvas } from './MapCanvas';

export function ShipmentMap(props) {
  const { t } = useTranslation();
  const { colors, elevation } = useTheme();
  const canvas = useRef(null);
  const ground = { backgroundColor: colors.raised };
  return (
    <View style={styles.frame}>
      <MapCanvas ref={canvas} {...props} />
      <View style={[styles.showAll, ground, elevation]}>
        <IconButton
          icon="fit-to-screen-outline"
          label={t('map.showAll')}
          onPress={() => canvas.current.showAll()}
        />
      </View>
      <Text
        variant="meta"
        tone="muted"
        maxFontSizeMultiplier={1.2}
        style={[styles.credits, ground]}
      >
        {t('map.credits')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1 },
  showAll: { position: 'absolute', top: space.md, right: space.md, borderRadius: radius.pill },
  credits: {
    position: 'absolute',
    right: 0,
    bottom: 0,
    paddingHorizontal: space.sm,
    borderTopLeftRadius: radius.input,
  },
});
