import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { assignmentSchema } from '#domain/schemas/trip.js';
import { canHaveDriverLink, isUnderWay } from '#domain/trip.js';
import { formatPhone } from '#domain/formatPhone.js';
import { formatTruckNumber } from '#domain/typed/truckNumber.js';
import { Button, Card, Divider, FormSheet, Row } from '../../../components';
import { serverNow } from '../../../state/serverClock';
import { callPhone } from '../../common/contact';
import { assignmentDefaults } from './assignmentChoices';
import { AssignmentFields } from './AssignmentFields';
import { DriverLink } from './DriverLink';
import { useAwardWrite } from './useAwardWrite';
import { WithTruckSwitch } from './WithTruckSwitch';

export function TruckCard({ request }) {
  const { t } = useTranslation();
  const [isChanging, setIsChanging] = useState(false);
  const assign = useAwardWrite('PUT', request, 'assignment');
  const { award, fleet } = request;
  if (!award.truckId) return null;

  const canChange = isUnderWay(award) && Boolean(fleet);
  const change = (
    <Button
      variant="text"
      label={t('trip.assign.change')}
      aria-label={t('trip.assign.changeTitle')}
      onPress={() => setIsChanging(true)}
    />
  );
  return (
    <Card>
      <Row
        icon="truck-outline"
        title={formatTruckNumber(award.truckNumber)}
        hint={award.driverName}
        meta={formatPhone(award.driverPhone)}
        right={canChange && change}
      />
      <Button
        variant="tonal"
        icon="phone-outline"
        label={t('trip.assign.callDriver')}
        onPress={() => callPhone(award.driverPhone)}
      />
      {canHaveDriverLink(award, serverNow()) && <DriverLink request={request} />}
      {isUnderWay(award) && (
        <>
          <Divider />
          <WithTruckSwitch requestId={request.id} />
        </>
      )}
      {isChanging && canChange && (
        <FormSheet
          title={t('trip.assign.changeTitle')}
          schema={assignmentSchema}
          edits={{ record: request, valuesOf: assignmentDefaults, describe: () => ({}) }}
          onSubmit={assign.send}
          onClose={() => setIsChanging(false)}
        >
          {(form) => <AssignmentFields form={form} request={request} />}
        </FormSheet>
      )}
    </Card>
  );
}
