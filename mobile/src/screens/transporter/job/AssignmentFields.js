import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { isTooSmall } from '#domain/trip.js';
import { Button, Field, Notice, Picker, useField } from '../../../components';
import { dotted, formatWeight } from '../../../format';
import { patchCachedRequest } from '../../../services/queryClient';
import { FLEET_KINDS } from '../fleet/fleetKinds';
import { choicesOf, lastDriverOf, otherJobOf, pairToOffer } from './assignmentChoices';

function otherJobText(request, field, id, t) {
  const job = otherJobOf(request, field, id);
  return job && t('trip.assign.onOtherJob', job);
}

function FleetPicker({ form, request, noun, startFrom, remarkOf, onPick }) {
  const { t } = useTranslation();
  const field = `${noun}Id`;
  const { value, onChange, ref, error } = useField(form, field);
  const [adding, setAdding] = useState(null);
  const { list, icon, Sheet, nameOf, detailsOf } = FLEET_KINDS[noun];
  const label = t(`trip.assign.${noun}`);
  const addLabel = t(`fleet.${noun}.add`);
  const add = (typed = '') => setAdding(startFrom(typed));
  const options = choicesOf(request, noun).map((record) => ({
    value: record.id,
    icon,
    label: nameOf(record),
    hint: dotted(
      otherJobText(request, field, record.id, t),
      record.isDeleted ? t('trip.assign.deleted') : detailsOf(record),
      remarkOf?.(record),
    ),
  }));

  function pick(id) {
    onChange(id);
    onPick?.(id);
  }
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
        <Picker
          {...{ ref, label, options, value, error, addLabel }}
          hint={otherJobText(request, field, value, t)}
          onChange={pick}
          onAdd={add}
        />
      )}
      {adding && <Sheet record={adding} onSaved={pickAdded} onClose={() => setAdding(null)} />}
    </>
  );
}

function LastPair({ form, request }) {
  const { t } = useTranslation();
  const pair = pairToOffer(request);
  if (!pair) return null;
  const { truck, driver } = pair;
  return (
    <Button
      variant="tonal"
      icon="history"
      label={t('trip.assign.lastPair')}
      hint={dotted(FLEET_KINDS.truck.nameOf(truck), driver.name)}
      onPress={() => {
        form.fill('truckId', truck.id);
        form.fill('driverId', driver.id);
      }}
    />
  );
}

export function AssignmentFields({ form, request }) {
  const { t } = useTranslation();
  const [truckId, driverId] = useWatch({ control: form.control, name: ['truckId', 'driverId'] });
  const truck = request.fleet.trucks.find(({ id }) => id === truckId);

  function bringDriver(pickedId) {
    const driver = lastDriverOf(request, pickedId);
    if (driver && !driverId) form.fill('driverId', driver.id);
  }
  return (
    <>
      {!(truckId && driverId) && <LastPair form={form} request={request} />}
      <FleetPicker
        form={form}
        request={request}
        noun="truck"
        startFrom={(number) => ({ number, type: request.truckType })}
        remarkOf={(saved) => isTooSmall(saved, request) && t('trip.assign.tooSmallTag')}
        onPick={bringDriver}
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
