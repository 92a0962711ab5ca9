import { useLinkTo } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  dataOf,
  Notice,
  PagedList,
  Screen,
  Segmented,
  Stack,
  StaleNotice,
} from '../../../components';
import { dotted, formatInstant, formatRoute, formatTown } from '../../../format';
import { useServerData } from '../../../hooks';
import { column, space } from '../../../theme';
import { Bell } from '../../common/Bell';
import { canDrawMap } from './MapCanvas';
import { ShipmentCard } from './ShipmentCard';
import { ShipmentMap } from './ShipmentMap';
import { useShipments } from './useShipments';

const VIEWS = { map: 'map-outline', list: 'format-list-bulleted' };

/** What to say of a followed request that has left the map. */
function useWhyOffTheRoad(id, isOff) {
  const { t } = useTranslation();
  const { data } = useServerData(`/requests/${id}`, {}, { enabled: Boolean(id) && isOff });
  if (!data?.deliveredAt) return { icon: 'truck-outline', title: t('map.offTheRoad') };
  return {
    icon: 'flag-checkered',
    title: t('map.reached', { town: formatTown(data.drop) }),
    hint: formatInstant(data.deliveredAt),
  };
}

/** Every request on the road or, opened from a request, that one. */
export function MapScreen({ navigation, route }) {
  const { t } = useTranslation();
  const linkTo = useLinkTo();
  const onlyId = route.params?.id;
  const { query, shipments } = useShipments(onlyId);
  const [isSupported] = useState(canDrawMap);
  const [view, setView] = useState(isSupported ? 'map' : 'failed');

  const open = (id) =>
    onlyId ? navigation.popTo('Request', { id }) : navigation.navigate('Request', { id });
  const hasShipments = Boolean(dataOf(query)) && shipments.length > 0;
  const showsMap = hasShipments && view === 'map';
  const unplaced = shipments.filter(({ position }) => !position).length;
  const subtitle = dotted(
    onlyId
      ? hasShipments && formatRoute(shipments[0])
      : t('map.onTheRoad', { count: shipments.length }),
    unplaced > 0 && t('map.unplaced', { count: unplaced }),
  );
  const retry = isSupported && { label: t('common.retry'), onPress: () => setView('map') };
  const noTrucks = {
    icon: 'truck-outline',
    title: t('map.emptyTitle'),
    hint: t('map.emptyHint'),
    action: { label: t('map.seeRequests'), onPress: () => linkTo('/requests') },
  };
  const offTheRoad = {
    ...useWhyOffTheRoad(onlyId, Boolean(dataOf(query)) && !hasShipments),
    action: { label: t('map.seeRequest'), onPress: () => open(onlyId) },
  };

  return (
    <Screen
      title={t('map.title')}
      subtitle={hasShipments && subtitle}
      right={!onlyId && <Bell />}
      scroll={false}
    >
      {hasShipments && (
        <Stack
          gap="sm"
          style={[column, { paddingHorizontal: space.lg, paddingVertical: space.sm }]}
        >
          {view === 'failed' ? (
            <Notice icon="map-marker-off-outline" text={t('map.unavailable')} action={retry} />
          ) : (
            <Segmented
              label={t('map.view')}
              value={view}
              onChange={setView}
              options={Object.entries(VIEWS).map(([value, icon]) => ({
                value,
                icon,
                label: t(`map.views.${value}`),
              }))}
            />
          )}
          {showsMap && <StaleNotice query={query} />}
        </Stack>
      )}
      {showsMap ? (
        <ShipmentMap shipments={shipments} onOpen={open} onFail={() => setView('failed')} />
      ) : (
        <PagedList
          list={query}
          items={shipments}
          renderItem={(shipment) => <ShipmentCard shipment={shipment} onOpen={open} />}
          empty={onlyId ? offTheRoad : noTrucks}
        />
      )}
    </Screen>
  );
}
