import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { formatTruckNumber } from '#domain/typed/truckNumber.js';
import { Card, Row } from '../../../components';
import { dotted } from '../../../format';

/** The other trucks that were asked for together with this one. A transporter gets only its own. */
export function LinkedRequests({ request: { linkedRequests = [] }, title }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (linkedRequests.length === 0) return null;
  return (
    <Card title={title ?? t('load.otherTrucks')} icon="link-variant" gap="xs">
      {linkedRequests.map(({ requestId: id, number, state, transporterName, truckNumber }) => (
        <Row
          key={id}
          title={dotted(`#${number}`, transporterName)}
          hint={dotted(t(`load.states.${state}`), truckNumber && formatTruckNumber(truckNumber))}
          onPress={() => navigation.navigate('Request', { id })}
        />
      ))}
    </Card>
  );
}
