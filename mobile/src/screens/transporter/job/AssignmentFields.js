import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { isTooSmall } from '#domain/trip.js';
import { Button, Field, Notice, Picker, useField } from '../../../components';
import { dotted, formatWeight } from '../../../format';
import { patchCachedRequest } from '../../../services/queryClient';
import { FLEET_KINDS } from '../fleet/fleetKinds';

/** What is on the job already, if still saved; or else the only one that there is to pick. */
export function assignmentDefaults({ award, fleet }) {
  const pick = (saved, id) =>
    saved.find((record) => record.id === id)?.id ?? (saved.length === 1 ? saved[0].id : '');
  return {
    truckId: pick(fleet.trucks, award.truckId),
    driverId: pick(fleet.drivers, award.driverId),
  };
}

function FleetPicker({ form, request, noun, startFrom, remarkOf }) {
  const { t } = useTranslation();
  const { value, onChange, ref, error } = useField(form, `${noun}Id`);
  const [adding, setAdding] = useState(null);
  const { list, icon, Sheet, nameOf, detailsOf } = FLEET_KINDS[noun];
  const label = t(`trip.assign.${noun}`);
  const addLabel = t(`fleet.${noun}.add`);
  const add = (typed = '') => setAdding(startFrom(typed));
  const options = request.fleet[list].map((record) => ({
    value: record.id,
    icon,
    label: nameOf(record),
    hint: dotted(detailsOf(record), remarkOf?.(record)),
  }));

  async function pickAdded(record) {
    await patchCachedRequest(request.id, ({ fleet }) => ({
      fleet: { ...fleet, [list]: [...fleet[list].filter(({ id }) => id !== record.id), record] },
    }));
    onChange(record.id);
  }
  return (
    <>
      {options.length === 0 ? (
        <Field label={label} error={error}>
          <Button variant="outlined" icon="plus" label={addLabel} onPress={add} />
        </Field>
      ) : (
        <Picker {...{ ref, label, options, value, error, addLabel, onChange }} onAdd={add} />
      )}
      {adding && <Sheet record={adding} onSaved={pickAdded} onClose={() => setAdding(null)} />}
    </>
  );
}

export function AssignmentFields({ form, request }) {
  const { t } = useTranslation();
  const truckId = useWatch({ control: form.control, name: 'truckId' });
  const truck = request.fleet.trucks.find(({ id }) => id === truckId);
  return (
    <>
      <FleetPicker
        form={form}
        request={request}
        noun="truck"
        startFrom={(number) => ({ number, type: request.truckType })}
        remarkOf={(saved) => isTooSmall(saved, request) && t('trip.assign.tooSmallTag')}
      />
      {truck && isTooSmall(truck, request) && (
        <Notice
          tone="amber"
          title={t('trip.assign.tooSmall')}
          text={t('trip.assign.tooSmallHint', {
            capacity: formatWeight(truck.capacityKg),
            weight: formatWeight(request.weightKg),
          })}
        />
      )}
      <FleetPicker form={form} request={request} noun="driver" startFrom={(name) => ({ name })} />
    </>
  );
}
