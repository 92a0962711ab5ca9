import { useMutation, useQueries } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { LIMITS } from '#domain/limits.js';
import {
  Button,
  ChoiceField,
  FailureNotice,
  failureOf,
  Inline,
  Notice,
} from '../../../../components';
import { call } from '../../../../services/api';
import { InviteSheet } from '../../../common/team/InviteSheet';
import { LISTS, nameAmong } from '../../directory/lists';
import { RecordPicker } from '../../directory/RecordPicker';

const MOST_GROUPS_AS_CHIPS = 8;
const NOBODY = [];

async function readEveryInvitee(cursor) {
  const { path, params } = LISTS.invitees;
  const { items, nextCursor } = await call(path, { params: { ...params, cursor } });
  return nextCursor ? [...items, ...(await readEveryInvitee(nextCursor))] : items;
}

function useMemberIds(groupIds) {
  const groups = useQueries({
    queries: groupIds.map((id) => ({
      queryKey: [`/groups/${id}`, {}, 'members'],
      queryFn: () => call(`/groups/${id}`),
      staleTime: 'static',
      gcTime: 0,
    })),
  });
  const members = groups.flatMap(({ data }) => data?.members ?? []);
  return members.filter(({ status }) => status === 'active').map(({ id }) => id);
}

/** One that was blocked after it was chosen is no longer in the list, where it could be unticked. */
function useDropBlocked({ control, getValues, setValue }) {
  const { invitedIds: error } = useFormState({ control, name: 'invitedIds' }).errors;
  useEffect(() => {
    const { code, params } = failureOf(error) ?? {};
    if (code !== 'transporter_blocked') return;
    const others = getValues('invitedIds').filter((id) => !params.ids.includes(id));
    setValue('invitedIds', others, { shouldDirty: true });
  }, [error, getValues, setValue]);
}

/** One that was chosen before it joined has another id afterwards. */
function useIdsOfJoined({ setValue }, invitedIds, transporters) {
  useEffect(() => {
    const joinedAs = (id) => transporters.find(({ standInId }) => standInId === id)?.id;
    if (!invitedIds.some(joinedAs)) return;
    setValue('invitedIds', [...new Set(invitedIds.map((id) => joinedAs(id) ?? id))]);
  }, [setValue, invitedIds, transporters]);
}

function GroupField({ form, choices: { groups, groupCount }, chosenIds }) {
  const { t } = useTranslation();
  const field = { form, name: 'groupIds', label: t('transporters.groups.title'), multiple: true };
  const isOffered = ({ id, memberCount }) => memberCount > 0 || chosenIds.includes(id);
  const onPick = () => form.clearErrors('invitedIds');
  if (groupCount > MOST_GROUPS_AS_CHIPS) {
    const list = { list: LISTS.groups, first: groups, count: groupCount };
    return <RecordPicker {...field} {...list} isOffered={isOffered} onPick={onPick} />;
  }
  const options = groups
    .filter(isOffered)
    .map((group) => ({ value: group.id, label: nameAmong(groups, group, LISTS.groups) }));
  function pick(ids) {
    form.fill('groupIds', ids);
    onPick();
  }
  return options.length > 0 && <ChoiceField {...field} options={options} onChange={pick} />;
}

/** Those `alreadyInvited` are not offered. `noneText` says why there is nobody to choose from. */
export function InviteeFields({ form, choices, alreadyInvited = NOBODY, noneText }) {
  const { t } = useTranslation();
  const [isInviting, setInviting] = useState(false);
  const [invitedIds, groupIds] = useWatch({
    control: form.control,
    name: ['invitedIds', 'groupIds'],
  });
  useDropBlocked(form);
  const isNew = (id) => !alreadyInvited.includes(id);
  const count = [...new Set([...invitedIds, ...useMemberIds(groupIds)])].filter(isNew).length;
  const { transporters, transporterCount } = choices;
  useIdsOfJoined(form, invitedIds, transporters);
  const total = transporterCount - transporters.filter(({ id }) => !isNew(id)).length;

  const everyone = useMutation({
    mutationFn: async () =>
      transporterCount > LIMITS.pageSize ? readEveryInvitee() : transporters,
    onSuccess: (all) => form.fill('invitedIds', all.map(({ id }) => id).filter(isNew)),
  });
  const addInvited = ({ transporterCompanyId: id }) =>
    isNew(id) && form.fill('invitedIds', [...new Set([...invitedIds, id])]);
  return (
    <>
      {total === 0 && <Notice text={noneText} />}
      <GroupField form={form} choices={choices} chosenIds={groupIds} />
      <RecordPicker
        multiple
        form={form}
        name="invitedIds"
        label={t('transporters.transporters.title')}
        hint={count > 0 ? t('requestForm.willBeInvited', { count }) : null}
        list={LISTS.invitees}
        first={[...transporters, ...(everyone.data ?? [])]}
        count={transporterCount}
        isOffered={({ id }) => isNew(id)}
        addLabel={t('requestForm.inviteNew')}
        onAdd={total === 0 ? () => setInviting(true) : undefined}
      />
      <FailureNotice failure={everyone.error} />
      <Inline wrap justify="space-between" style={{ rowGap: 0 }}>
        {count < total && transporterCount <= LIMITS.invitees && (
          <Button
            variant="text"
            icon="check-all"
            label={t('requestForm.chooseAll', { total })}
            busy={everyone.isPending}
            onPress={() => everyone.mutate()}
          />
        )}
        <Button
          variant="text"
          icon="account-plus-outline"
          label={t('requestForm.inviteNew')}
          onPress={() => setInviting(true)}
        />
      </Inline>
      {isInviting && (
        <InviteSheet role="transporter" onInvited={addInvited} onClose={() => setInviting(false)} />
      )}
    </>
  );
}
