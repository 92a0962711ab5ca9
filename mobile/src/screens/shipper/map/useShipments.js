import { useMemo, useState } from 'react';
import { useServerData, useSocketEvent } from '../../../hooks';

// A reply and an event can arrive in either order, so the later position wins, whichever brought it.
const newer = (known, heard) => (heard && (!known || heard.at >= known.at) ? heard : known);

/** The requests on the road, or `onlyId` alone. Positions from the socket move them without a refetch. */
export function useShipments(onlyId) {
  const query = useServerData('/shipments');
  const [heard, setHeard] = useState({});
  useSocketEvent('position.updated', ({ requestId, position }) =>
    setHeard((all) => ({ ...all, [requestId]: newer(all[requestId], position) })),
  );
  const items = query.data?.items;
  const shipments = useMemo(
    () =>
      (items ?? [])
        .filter(({ id }) => !onlyId || id === onlyId)
        .map((item) => ({ ...item, position: newer(item.position, heard[item.id]) })),
    [items, heard, onlyId],
  );
  return { query, shipments };
}
