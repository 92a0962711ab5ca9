import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { dotted } from '../../../format';
import { useCan, useServerList } from '../../../hooks';
import { BillCard } from '../bills/BillCard';
import { ClaimRow, TransferRow } from './EntryRows';

const ICONS = { bills: 'receipt-text-outline', transfers: 'bank-transfer', claims: 'cash-plus' };

/** Gives the name of the other company on a bill, transfer or claim. */
export function useOtherSide() {
  const key = useCan('readPayments') ? 'transporterName' : 'shipperName';
  return (record) => record[key];
}

/** A list's chip, with the number of open claims on theirs. */
export const listOption = (value, label, openClaimCount) => ({
  value,
  label: value === 'claims' && openClaimCount > 0 ? `${label} ${openClaimCount}` : label,
});

/** PagedList's props for the bills, transfers or open claims that both sides read; for any other `view`, none. */
export function useSharedList(view, partyId) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const otherSide = useOtherSide();
  const isShared = view in ICONS;
  const list = useServerList(`/${isShared ? view : 'bills'}`, { partyId }, { enabled: isShared });
  if (!isShared) return undefined;

  const renderItem = {
    bills: (bill) => <BillCard bill={bill} title={otherSide(bill)} />,
    transfers: (transfer) => <TransferRow transfer={transfer} about={otherSide(transfer)} />,
    claims: (claim) => (
      <ClaimRow
        claim={claim}
        about={dotted(otherSide(claim), `#${claim.number}`)}
        onPress={() => navigation.navigate('Request', { id: claim.requestId })}
      />
    ),
  }[view];
  return {
    list,
    renderItem,
    skeleton: view === 'bills' ? 'cards' : 'rows',
    empty: {
      compact: true,
      icon: ICONS[view],
      title: t(`money.empty.${view}Title`),
      hint: t(`money.empty.${view}Hint`),
    },
  };
}
