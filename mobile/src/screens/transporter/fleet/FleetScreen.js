import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  Card,
  EmptyState,
  Loaded,
  Row,
  Screen,
  Stack,
  TableOnDesk,
} from '../../../components';
import { useServerData } from '../../../hooks';
import { ImportButton } from '../../common/imports/ImportButton';
import { FLEET_KINDS } from './fleetKinds';

function FleetCard({ noun, fleet }) {
  const { t } = useTranslation();
  const [editing, setEditing] = useState(null);
  const { list, icon, Sheet, nameOf, detailsOf } = FLEET_KINDS[noun];
  const add = { icon: 'plus', label: t(`fleet.${noun}.add`), onPress: () => setEditing({}) };
  return (
    <Card title={t(`fleet.${noun}.list`)}>
      {fleet[list].length === 0 ? (
        <EmptyState
          compact
          icon={icon}
          title={t(`fleet.${noun}.none`)}
          hint={t(`fleet.${noun}.empty`)}
          action={add}
        />
      ) : (
        <>
          <Stack gap="none">
            <TableOnDesk>
              {fleet[list].map((record) => (
                <Row
                  key={record.id}
                  icon={icon}
                  title={nameOf(record)}
                  hint={detailsOf(record)}
                  onPress={() => setEditing(record)}
                />
              ))}
            </TableOnDesk>
          </Stack>
          <Button variant="outlined" {...add} />
        </>
      )}
      <ImportButton kind={list} />
      {editing && <Sheet record={editing} onClose={() => setEditing(null)} />}
    </Card>
  );
}

export function FleetScreen() {
  const { t } = useTranslation();
  const query = useServerData('/fleet');
  return (
    <Screen title={t('fleet.title')} onRefresh={query.refetch}>
      <Loaded query={query}>
        {(fleet) =>
          Object.keys(FLEET_KINDS).map((noun) => <FleetCard key={noun} noun={noun} fleet={fleet} />)
        }
      </Loaded>
    </Screen>
  );
}
