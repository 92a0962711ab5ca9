import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button, ChoiceField, Inline, Notice, PickerField } from '../../../../components';
import { InviteSheet } from '../../../common/team/InviteSheet';

/** `noneText` says why there is nobody to choose from. */
export function InviteeFields({ form, transporters, groups, noneText }) {
  const { t } = useTranslation();
  const [isInviting, setInviting] = useState(false);
  const [invitedIds, groupIds] = useWatch({
    control: form.control,
    name: ['invitedIds', 'groupIds'],
  });
  const options = transporters.map(({ transporterCompanyId: value, name: label }) => ({
    value,
    label,
  }));
  const allIds = options.map(({ value }) => value);
  const groupsWithMembers = groups.filter(
    ({ id, memberIds }) => groupIds.includes(id) || memberIds.some((one) => allIds.includes(one)),
  );
  const grouped = groups.filter(({ id }) => groupIds.includes(id)).flatMap((g) => g.memberIds);
  const count = allIds.filter((id) => invitedIds.includes(id) || grouped.includes(id)).length;

  function pickGroups(ids) {
    form.fill('groupIds', ids);
    form.clearErrors('invitedIds');
  }
  return (
    <>
      {allIds.length === 0 && <Notice text={noneText} />}
      {groupsWithMembers.length > 0 && (
        <ChoiceField
          multiple
          form={form}
          name="groupIds"
          onChange={pickGroups}
          label={t('transporters.groups.title')}
          options={groupsWithMembers.map(({ id, name }) => ({ value: id, label: name }))}
        />
      )}
      <PickerField
        multiple
        form={form}
        name="invitedIds"
        label={t('transporters.transporters.title')}
        hint={count > 0 ? t('requestForm.willBeInvited', { count }) : null}
        options={options}
        addLabel={t('requestForm.inviteNew')}
        onAdd={allIds.length === 0 ? () => setInviting(true) : undefined}
      />
      <Inline wrap justify="space-between" style={{ rowGap: 0 }}>
        {count < allIds.length && (
          <Button
            variant="text"
            icon="check-all"
            label={t('requestForm.chooseAll', { total: allIds.length })}
            onPress={() => form.fill('invitedIds', allIds)}
          />
        )}
        <Button
          variant="text"
          icon="account-plus-outline"
          label={t('requestForm.inviteNew')}
          onPress={() => setInviting(true)}
        />
      </Inline>
      {isInviting && <InviteSheet role="transporter" onClose={() => setInviting(false)} />}
    </>
  );
}
