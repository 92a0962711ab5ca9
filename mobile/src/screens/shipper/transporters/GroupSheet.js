import { useTranslation } from 'react-i18next';
import { groupSchema } from '#domain/schemas/directory.js';
import { FormSheet, PickerField, TextField } from '../../../components';
import { useWrite } from '../../../hooks';
import { DeleteButton } from '../../common/DeleteButton';

/** A `group` with no id is a new one. */
export function GroupSheet({ group, transporters, onClose }) {
  const { t } = useTranslation();
  const { id, name, memberIds } = group;
  const save = useWrite(id ? 'PUT' : 'POST', id ? `/groups/${id}` : '/groups');
  const options = transporters.map((transporter) => ({
    value: transporter.id,
    label: transporter.name,
    hint: transporter.status === 'blocked' ? t('transporters.blocked') : undefined,
  }));
  const deleteButton = (
    <DeleteButton
      path={`/groups/${id}`}
      label={t('transporters.groups.delete')}
      question={t('transporters.groups.deleteQuestion', { name })}
      hint={t('transporters.groups.deleteHint')}
      onDeleted={onClose}
    />
  );
  return (
    <FormSheet
      title={t(id ? 'transporters.groups.edit' : 'transporters.groups.add')}
      schema={groupSchema}
      defaults={{ name, memberIds }}
      actions={id && deleteButton}
      onSubmit={save.send}
      onClose={onClose}
    >
      {(form) => (
        <>
          <TextField
            form={form}
            name="name"
            kind="name"
            label={t('transporters.groups.name')}
            autoFocus={!id}
          />
          <PickerField
            multiple
            form={form}
            name="memberIds"
            label={t('transporters.groups.members')}
            options={options}
          />
        </>
      )}
    </FormSheet>
  );
}
