import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconButton, Sheet, Text } from '../../../components';
import { radius, space, useTheme } from '../../../theme';
import { MapCanvas } from './MapCanvas';
import { ShipmentCard } from './ShipmentCard';

export function ShipmentMap(props) {
  const { t } = useTranslation();
  const { colors, elevation } = useTheme();
  const canvas = useRef(null);
  const [listedIds, setListedIds] = useState([]);
  const listed = props.shipments.filter(({ id }) => listedIds.includes(id));
  const ground = { backgroundColor: colors.raised };

  function open(id) {
    setListedIds([]);
    props.onOpen(id);
  }
  const openTrucks = (trucks) =>
    trucks.length === 1 ? open(trucks[0].id) : setListedIds(trucks.map(({ id }) => id));
  return (
    <View style={styles.frame}>
      <MapCanvas ref={canvas} {...props} onOpenTrucks={openTrucks} />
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
      {listed.length > 0 && (
        <Sheet title={t('map.trucks', { count: listed.length })} onClose={() => setListedIds([])}>
          {listed.map((shipment) => (
            <ShipmentCard key={shipment.id} shipment={shipment} onOpen={open} />
          ))}
        </Sheet>
      )}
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
