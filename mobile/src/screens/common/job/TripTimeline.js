import { useTranslation } from 'react-i18next';
import { isRunning } from '#domain/trip.js';
import { Card, Timeline } from '../../../components';
import { useCan } from '../../../hooks';
import { useWithWaiting } from '../../../services/outbox/withWaiting';
import { timelineSteps } from './timelineSteps';
import { TripCorrections } from './TripCorrections';

/** A request's history for either side, with the Director's corrections. */
export function TripTimeline({ request: saved }) {
  const { t } = useTranslation();
  const request = useWithWaiting(saved);
  const canCorrect = useCan('correctTrips') && isRunning(request.award);
  const steps = timelineSteps(request, t);
  if (steps.length === 0) return null;
  return (
    <Card title={t('trip.timeline.title')} icon="timeline-clock-outline" gap="md">
      <Timeline steps={steps} />
      {canCorrect && <TripCorrections request={request} />}
    </Card>
  );
}
