import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { likelyDuplicates } from '#domain/typed/text.js';
import { Card, FormSheet, Row, TextField } from '../../../components';
import { useWrite } from '../../../hooks';
import { addressOf } from './addressOf';

const MOST_OFFERED = 3;

function LikelyDuplicates({ form, existing, onUse }) {
  const { t } = useTranslation();
  const name = useWatch({ control: form.control, name: 'name' });
  const likely = likelyDuplicates(name, existing).slice(0, MOST_OFFERED);
  if (likely.length === 0) return null;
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
 * record, or the one among `existing` that the user took in place of a new one.
 */
export function MasterSheet({
  kind,
  record,
  existing = [],
  defaults,
  body,
  onSaved,
  onClose,
  children,
  ...sheet
}) {
  const { t } = useTranslation();
  const isNew = !record?.id;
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
      defaults={{ name: record?.name ?? '', ...defaults }}
      onSubmit={save.send}
      onClose={onClose}
      {...sheet}
    >
      {(form) => (
        <>
          <TextField
            form={form}
            name="name"
            kind="name"
            label={t(`masters.${kind}.name`)}
            autoFocus={isNew}
          />
          {isNew && <LikelyDuplicates form={form} existing={existing} onUse={use} />}
          {children?.(form)}
        </>
      )}
    </FormSheet>
  );
}
