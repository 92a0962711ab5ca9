import { useTranslation } from 'react-i18next';
import { groupSchema } from '../../../../../domain/schemas/directory.js';
import { Button, confirm, FormSheet, PickerField, TextField } from '../../../components';
import { useWrite } from '../../../hooks';
import { toastFailure } from '../../common/toastFailure';

function DeleteButton({ group, onDeleted }) {
  const { t } = useTranslation();
  const remove = useWrite('DELETE', `/groups/${group.id}`, {
    onSuccess: onDeleted,
    onError: toastFailure,
  });
  async function ask() {
    const isSure = await confirm({
      title: t('transporters.groups.deleteQuestion', { name: group.name }),
      message: t('transporters.groups.deleteHint'),
      confirmLabel: t('common.delete'),
      destructive: true,
    });
    if (isSure) remove.send();
  }
  return (
    <Button
      variant="text"
      tone="red"
      label={t('transporters.groups.delete')}
      busy={remove.isPending}
      onPress={ask}
    />
  );
}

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
  return (
    <FormSheet
      title={t(id ? 'transporters.groups.edit' : 'transporters.groups.add')}
      schema={groupSchema}
      defaults={{ name, memberIds }}
      actions={id && <DeleteButton group={group} onDeleted={onClose} />}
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
