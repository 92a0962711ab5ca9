import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { formatRupees, isPositive } from '#domain/money.js';
import {
  ActionMenu,
  Button,
  Card,
  dataOf,
  Hero,
  Inline,
  LabelValue,
  Notice,
  PagedList,
  Screen,
} from '../../../components';
import { dotted, formatDay, formatReason, reasonsOf } from '../../../format';
import { useCan, useServerData } from '../../../hooks';
import { JobLine } from '../money/EntryRows';
import { useOtherSide } from '../money/useSharedList';
import { ReasonWriteSheet } from '../ReasonWriteSheet';
import { billStatus } from './BillCard';
import { shareBill } from './shareBill';

function Summary({ bill }) {
  const { t } = useTranslation();
  const { bank } = bill.transporter;
  return (
    <>
      <Hero
        label={t('bills.total')}
        value={formatRupees(bill.total)}
        hint={billStatus(bill, t).label}
      />
      {bill.cancelledAt && (
        <Notice
          tone="red"
          text={t('bills.cancelledBy', {
            name: bill.cancelledByName,
            reason: formatReason(bill.cancelReason),
          })}
        />
      )}
      {bill.isOutdated && <Notice tone="amber" text={t('bills.outdated')} />}
      {bill.isBankChanged && <Notice tone="amber" text={t('bills.otherAccount')} />}
      <Card gap="xs">
        <LabelValue label={t('bills.received')} value={formatRupees(bill.received)} />
        <LabelValue bold label={t('bills.balance')} value={formatRupees(bill.balance)} />
        <LabelValue label={t('bills.details.accountNumber')} value={bank?.accountNumber} />
        <LabelValue label={t('bills.details.ifsc')} value={bank?.ifsc} />
      </Card>
    </>
  );
}

export function BillScreen({ route, navigation }) {
  const { t } = useTranslation();
  const query = useServerData(`/bills/${route.params.id}`);
  const bill = dataOf(query);
  const otherSide = useOtherSide();
  const [canPay, canBill] = [useCan('managePayments'), useCan('billAndClaim')];
  const [isCancelling, setCancelling] = useState(false);
  const [isSharing, setSharing] = useState(false);

  function share(language) {
    setSharing(true);
    shareBill(bill, language).finally(() => setSharing(false));
  }
  const inHindi = { icon: 'translate', label: t('bills.inHindi'), onPress: () => share('hi') };
  const cancel = {
    icon: 'cancel',
    tone: 'red',
    label: t('bills.cancel'),
    onPress: () => setCancelling(true),
  };
  const actions = canBill && !bill?.cancelledAt ? [inHindi, cancel] : [inHindi];
  const goTo = (words, ...to) => ({ label: t(words), onPress: () => navigation.navigate(...to) });
  function nextStep({ id: billId, shipperCompanyId: shipperId, owed, cancelledAt }) {
    if (canPay && isPositive(owed)) return goTo('transfers.record', 'NewTransfer', { billId });
    return canBill && cancelledAt && goTo('bills.again', 'NewBill', { shipperId });
  }
  const next = bill && nextStep(bill);
  const footer = bill && (
    <Inline align="stretch">
      <Button
        grow
        variant={next ? 'tonal' : 'filled'}
        icon="share-variant-outline"
        label={t('bills.share')}
        busy={isSharing}
        onPress={() => share()}
      />
      {next && <Button grow {...next} />}
    </Inline>
  );
  return (
    <Screen
      scroll={false}
      title={bill ? t('bills.named', { number: bill.number }) : t('bills.one')}
      subtitle={bill && dotted(otherSide(bill), formatDay(bill.issuedOn))}
      right={bill && <ActionMenu label={t('bills.more')} actions={actions} />}
      footer={footer}
    >
      <PagedList
        list={query}
        items={bill?.lines}
        keyOf={(line) => line.awardId}
        skeleton="rows"
        header={bill && <Summary bill={bill} />}
        renderItem={(line) => (
          <JobLine
            line={line}
            amount={line.cost}
            hint={dotted(
              formatDay(line.day),
              line.lrNumber && t('bills.lr', { number: line.lrNumber }),
            )}
          />
        )}
      />
      {isCancelling && (
        <ReasonWriteSheet
          path={`/bills/${bill.id}/cancel`}
          title={t('bills.cancel')}
          message={t('bills.cancelHint')}
          reasons={reasonsOf(t, 'bills.cancelReasons', ['freight', 'loads', 'details'])}
          submitLabel={t('bills.cancel')}
          doneText={t('bills.cancelled')}
          onClose={() => setCancelling(false)}
        />
      )}
    </Screen>
  );
}
