import { useTranslation } from 'react-i18next';
import { formatRupees } from '#domain/money.js';
import { latenessHours } from '#domain/requests.js';
import { assignmentSchema } from '#domain/schemas/trip.js';
import { HOUR } from '#domain/time.js';
import { tripStep } from '#domain/trip.js';
import {
  Button,
  FailureNotice,
  FormNotice,
  SubmitButton,
  useSchemaForm,
} from '../../../components';
import {
  formatDuration,
  formatInstant,
  formatNearDay,
  formatTown,
  formatTruckType,
  formatWeight,
} from '../../../format';
import { assignmentDefaults } from './assignmentChoices';
import { AssignmentFields } from './AssignmentFields';
import { LastStatus } from './LastStatus';
import { PapersOwed, papersOwedOn } from './PapersOwed';
import { StatusButtons } from './StatusButtons';
import { StepCard } from './StepCard';
import { useAwardWrite } from './useAwardWrite';

function ConfirmJob({ request }) {
  const { t } = useTranslation();
  const { send, error, isPending } = useAwardWrite('POST', request, 'confirm');
  return (
    <>
      <FailureNotice failure={error} />
      <Button icon="check" label={t('trip.confirm.action')} busy={isPending} onPress={send} />
    </>
  );
}

function AssignTruck({ request }) {
  const { t } = useTranslation();
  const form = useSchemaForm(assignmentSchema, assignmentDefaults(request));
  const assign = useAwardWrite('PUT', request, 'assignment');
  return (
    <>
      <AssignmentFields form={form} request={request} />
      <FormNotice form={form} />
      <SubmitButton form={form} label={t('trip.assign.action')} onSubmit={assign.send} />
    </>
  );
}

function wordsOf(step, request, t) {
  const { award, expectedDelivery } = request;
  if (step === 'delivered') {
    const hours = latenessHours({ expectedDelivery, deliveredAt: award.deliveredAt });
    const facts = {
      time: formatInstant(award.deliveredAt),
      duration: formatDuration(hours * HOUR),
    };
    const hint = t(hours > 0 ? 'trip.delivered.late' : 'trip.delivered.onTime', facts);
    return { title: t('trip.delivered.title'), hint };
  }
  const facts = {
    amount: award.cost && formatRupees(award.cost),
    day: formatNearDay(request.loadDate),
    weight: formatWeight(request.weightKg),
    truckType: formatTruckType(request.truckType),
    town: formatTown(step === 'load' ? request.pickup : request.drop),
    time: formatInstant(expectedDelivery),
  };
  const hint =
    step === 'confirm' && !award.cost ? 'trip.confirm.withoutAmount' : `trip.${step}.hint`;
  return { title: t(`trip.${step}.title`, facts), hint: t(hint, facts) };
}

/** `request` includes what waits in the outbox, so the step moves on with no signal. */
export function NextStep({ request }) {
  const { t } = useTranslation();
  const step = tripStep(request.award);
  const isDone = step === 'delivered' && papersOwedOn(request).length === 0;
  return (
    <StepCard step={step} isDone={isDone} {...wordsOf(step, request, t)}>
      {step === 'confirm' && <ConfirmJob request={request} />}
      {step === 'assign' && <AssignTruck request={request} />}
      <StatusButtons request={request} />
      <LastStatus request={request} />
      <PapersOwed request={request} />
    </StepCard>
  );
}
