import { useTranslation } from 'react-i18next';
import { LIMITS } from '#domain/limits.js';
import { groupSchema } from '#domain/schemas/directory.js';
import { dataOf, Loaded, Sheet, TextField } from '../../../components';
import { useServerData } from '../../../hooks';
import { RecordSheet } from '../../common/RecordSheet';
import { LISTS } from '../directory/lists';
import { RecordPicker } from '../directory/RecordPicker';

const valuesOf = ({ name = '', memberIds = [] }) => ({ name, memberIds });

function GroupForm({ group, page, onClose }) {
  const { t } = useTranslation();
  const labels = { name: t('transporters.groups.name'), members: t('transporters.groups.members') };
  const describe = ({ name, members }) => ({
    [labels.name]: name,
    [labels.members]: members.map((member) => member.name).join(', '),
  });
  const deletion = {
    label: t('transporters.groups.delete'),
    question: t('transporters.groups.deleteQuestion', { name: group?.name }),
    hint: t('transporters.groups.deleteHint'),
  };
  return (
    <RecordSheet
      path="/groups"
      words="transporters.groups"
      record={group ?? {}}
      schema={groupSchema}
      valuesOf={valuesOf}
      describe={describe}
      deletion={deletion}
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
    </RecordSheet>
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
  return <GroupForm group={group.data} page={page.data} onClose={onClose} />;
}
