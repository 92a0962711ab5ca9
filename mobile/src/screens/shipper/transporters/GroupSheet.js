import { useTranslation } from 'react-i18next';
import { LIMITS } from '#domain/limits.js';
import { groupSchema } from '#domain/schemas/directory.js';
import { dataOf, FormSheet, Loaded, Sheet, TextField } from '../../../components';
import { useServerData, useWrite } from '../../../hooks';
import { DeleteButton } from '../../common/DeleteButton';
import { LISTS } from '../directory/lists';
import { RecordPicker } from '../directory/RecordPicker';

const valuesOf = ({ name, memberIds }) => ({ name, memberIds });

function GroupForm({ title, group, page, onClose }) {
  const { t } = useTranslation();
  const path = group ? `/groups/${group.id}` : '/groups';
  const save = useWrite(group ? 'PUT' : 'POST', path);
  const labels = { name: t('transporters.groups.name'), members: t('transporters.groups.members') };
  const describe = ({ name, members }) => ({
    [labels.name]: name,
    [labels.members]: members.map((member) => member.name).join(', '),
  });
  const deleteButton = group && (
    <DeleteButton
      path={path}
      label={t('transporters.groups.delete')}
      question={t('transporters.groups.deleteQuestion', { name: group.name })}
      hint={t('transporters.groups.deleteHint')}
      onDeleted={onClose}
    />
  );
  return (
    <FormSheet
      title={title}
      schema={groupSchema}
      defaults={{ name: '', memberIds: [] }}
      edits={{ record: group, valuesOf, describe }}
      actions={deleteButton}
      onSubmit={save.send}
      onClose={onClose}
    >
      {(form) => (
        <>
          <TextField form={form} name="name" kind="name" label={labels.name} autoFocus={!group} />
          <RecordPicker
            multiple
            form={form}
            name="memberIds"
            label={labels.members}
            list={LISTS.transporters}
            first={[...(form.record?.members ?? []), ...page.items]}
            count={page.count}
          />
        </>
      )}
    </FormSheet>
  );
}

/** With no `id` it makes a new group. */
export function GroupSheet({ id, onClose }) {
  const { t } = useTranslation();
  const title = t(id ? 'transporters.groups.edit' : 'transporters.groups.add');
  const { path, params } = LISTS.transporters;
  const page = useServerData(path, { ...params, limit: LIMITS.pageSize });
  // No copy is kept, so that the form starts from the group as it is now.
  const group = useServerData(
    `/groups/${id}`,
    {},
    { enabled: Boolean(id), gcTime: 0, staleTime: 'static' },
  );
  const awaited = [id && group, page].find((query) => query && !dataOf(query));
  if (awaited) {
    return (
      <Sheet title={title} onClose={onClose}>
        <Loaded query={awaited} skeleton="rows" />
      </Sheet>
    );
  }
  return <GroupForm title={title} group={group.data} page={page.data} onClose={onClose} />;
}
