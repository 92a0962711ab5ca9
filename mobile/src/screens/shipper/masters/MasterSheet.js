import { useEffect, useEffectEvent, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Card, FormSheet, Row, TextField, useAfterPause } from '../../../components';
import { useLastKnown, useServerData, useWrite } from '../../../hooks';
import { addressOf } from '../directory/lists';

const nameOnly = ({ name = '' }) => ({ name });

function LikelyDuplicates({ form, kind, onUse }) {
  const { t } = useTranslation();
  const name = useWatch({ control: form.control, name: 'name' });
  const [asked, ask] = useState('');
  const askAfterPause = useEffectEvent(useAfterPause(ask));
  useEffect(() => {
    askAfterPause(name);
  }, [name]);
  const found = useServerData(`/${kind}/likely`, { name: asked }, { enabled: asked !== '' });
  const likely = useLastKnown(found.data)?.items ?? [];
  if (!asked || likely.length === 0) return null;
  return (
    <Card
      role="status"
      tone="amber"
      icon="content-duplicate"
      title={t('masters.alreadyListed')}
      dense
    >
      {likely.map((other) => (
        <Row
          key={other.id}
          title={other.name}
          hint={addressOf(other)}
          value={t('masters.useThis')}
          onPress={() => onUse(other)}
        />
      ))}
    </Card>
  );
}

/**
 * Adds a product or a consignee, or edits a `record` that has an id. `onSaved` gets the saved
 * record, or the listed one that the user took in place of a new one.
 */
export function MasterSheet({
  kind,
  record,
  valuesOf = nameOnly,
  describe,
  body,
  onSaved,
  onClose,
  children,
  ...sheet
}) {
  const { t } = useTranslation();
  const isNew = !record.id;
  const label = t(`masters.${kind}.name`);
  const save = useWrite(isNew ? 'POST' : 'PUT', isNew ? `/${kind}` : `/${kind}/${record.id}`, {
    body,
    onSuccess: (saved) => onSaved?.(saved),
  });
  function use(other) {
    onSaved?.(other);
    onClose();
  }
  return (
    <FormSheet
      title={t(`masters.${kind}.${isNew ? 'add' : 'edit'}`)}
      defaults={valuesOf(record)}
      edits={{
        record: isNew ? undefined : record,
        valuesOf,
        describe: (saved) => ({ [label]: saved.name, ...describe?.(saved) }),
      }}
      onSubmit={save.send}
      onClose={onClose}
      {...sheet}
    >
      {(form) => (
        <>
          <TextField form={form} name="name" kind="name" label={label} autoFocus={isNew} />
          {isNew && <LikelyDuplicates form={form} kind={kind} onUse={use} />}
          {children?.(form)}
        </>
      )}
    </FormSheet>
  );
}
