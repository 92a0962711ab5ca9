import { useTranslation } from 'react-i18next';
import { isLastDirector, isPermanent, isShipper, needsPriceGrant } from '#domain/access.js';
import { formatPhone } from '#domain/formatPhone.js';
import { ActionMenu, Card, Divider, Row, SwitchRow } from '../../../components';
import { dotted } from '../../../format';
import { useCan, useUser } from '../../../hooks';
import { useMemberActions } from './useMemberActions';

const ICONS = {
  director: 'account-tie-outline',
  staff: 'account-outline',
  transporter: 'account-outline',
};

export function MemberCard({ member, team }) {
  const { t } = useTranslation();
  const isMe = useUser().id === member.id;
  const canManageTeam = useCan('manageTeam');
  const canManageAccess = useCan('manageAccess');
  const { changeRole, handOver, remove, setPriceAccess } = useMemberActions(member);
  const isChangeable = canManageTeam && !isPermanent(member) && !isLastDirector(member, team);
  const actions = [useCan('changeRoles') ? changeRole : handOver, remove];
  const role = isPermanent(member) ? 'founder' : member.role;
  const [withPrices, withoutPrices] = isShipper(member)
    ? ['team.seesPrices', 'team.seesNoPrices']
    : ['team.quotesAndSees', 'team.tripsOnly'];

  return (
    <Card dense gap="xs">
      <Row
        icon={ICONS[member.role]}
        title={isMe ? t('team.you', { name: member.name }) : member.name}
        hint={dotted(t(`team.roles.${role}`), formatPhone(member.phone))}
        right={
          isChangeable && (
            <ActionMenu
              label={t('team.manage', { name: member.name })}
              title={member.name}
              actions={actions}
            />
          )
        }
      />
      {canManageAccess && needsPriceGrant(member) && (
        <>
          <Divider />
          <SwitchRow
            aria-label={t('team.priceAccessOf', { name: member.name })}
            title={t('team.priceAccess')}
            meta={t(member.canSeePrices ? withPrices : withoutPrices)}
            value={member.canSeePrices}
            onChange={setPriceAccess}
          />
        </>
      )}
    </Card>
  );
}
