import { Activity } from 'react';
import { CrashBoundary } from '../common/CrashBoundary';
import { useQueue } from './invitation/useQueue';
import { OneRequest } from './OneRequest';

/**
 * The request in view and, while it is being read, the next invitation out of sight. The key keeps
 * what was typed for one request from being sent for another.
 */
export function RequestScreen({ route, navigation }) {
  const { turns, moves } = useQueue(route.params.id, navigation);
  return turns.map((turn, index) => (
    <Activity key={turn.turnKey} mode={index === 0 ? 'visible' : 'hidden'}>
      <CrashBoundary>
        <OneRequest {...turn} moves={moves} />
      </CrashBoundary>
    </Activity>
  ));
}
