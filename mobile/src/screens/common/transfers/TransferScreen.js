import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { formatRupees, isPositive, negate } from '#domain/money.js';
import {
  Button,
  Card,
  confirm,
  dataOf,
  Hero,
  Inline,
  LabelValue,
  Notice,
  PagedList,
  Screen,
} from '../../../components';
import { dotted, formatDay } from '../../../format';
import { REPEATABLE, useCan, useServerData, useWrite } from '../../../hooks';
import { JobLine, voidNote } from '../money/EntryRows';
import { UndoSheet } from '../money/PaymentSheet';
import { useOtherSide } from '../money/useSharedList';
import { toastFailure } from '../toastFailure';

function Summary({ transfer }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { net, amount, tds, tdsPct, replacementId: id, notReceivedAt } = transfer;
  const isVoided = transfer.state === 'voided';
  const correction = id && {
    label: t('inbox.open'),
    onPress: () => navigation.replace('Transfer', { id }),
  };
  return (
    <>
      {isVoided && <Notice tone="red" text={voidNote(transfer, t)} action={correction} />}
      {notReceivedAt && (
        <Notice
          tone="red"
          title={t('transfers.notReceivedSince', { day: formatDay(notReceivedAt) })}
          text={t('transfers.stillCounts')}
        />
      )}
      <Hero
        label={t(isVoided ? 'transfers.crossedOut' : 'transfers.sent')}
        value={formatRupees(net)}
        hint={dotted(
          t(`money.methods.${transfer.method}`),
          formatDay(transfer.paidOn),
          transfer.reference,
        )}
      />
      {isPositive(tds) && (
        <Card gap="xs">
          <LabelValue
            label={t('money.loads', { count: transfer.lineCount })}
            value={formatRupees(amount)}
          />
          <LabelValue
            label={t('transfers.tdsAt', { percent: tdsPct })}
            value={formatRupees(negate(tds))}
          />
        </Card>
      )}
    </>
  );
}

function ShipperActions({ transfer }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [isUndoing, setUndoing] = useState(false);
  const correct = () => navigation.replace('NewTransfer', { replacesId: transfer.id });
  return (
    <Inline align="stretch">
      <Button
        grow
        variant="tonal"
        icon="pencil-outline"
        label={t('money.correct')}
        onPress={correct}
      />
      <Button
        grow
        variant="tonal"
        tone="red"
        icon="undo"
        label={t('common.undo')}
        onPress={() => setUndoing(true)}
      />
      {isUndoing && <UndoSheet transfer={transfer} onClose={() => setUndoing(false)} />}
    </Inline>
  );
}

function ReceiptButton({ transfer: { id, net, notReceivedAt } }) {
  const { t } = useTranslation();
  const options = { ...REPEATABLE, onError: toastFailure };
  const flag = useWrite('POST', `/transfers/${id}/not-received`, options);
  const clear = useWrite('DELETE', `/transfers/${id}/not-received`, options);

  async function tellShipper() {
    const question = {
      title: t('transfers.notReceivedQuestion', { amount: formatRupees(net) }),
      message: t('transfers.stillCounts'),
      confirmLabel: t('transfers.tellShipper'),
    };
    if (await confirm(question)) flag.send();
  }
  return notReceivedAt ? (
    <Button
      icon="check"
      label={t('transfers.received')}
      busy={clear.isPending}
      onPress={() => clear.send()}
    />
  ) : (
    <Button
      variant="tonal"
      tone="red"
      icon="alert-circle-outline"
      label={t('transfers.notReceived')}
      busy={flag.isPending}
      onPress={tellShipper}
    />
  );
}

export function TransferScreen({ route }) {
  const { t } = useTranslation();
  const query = useServerData(`/transfers/${route.params.id}`);
  const transfer = dataOf(query);
  const otherSide = useOtherSide();
  const [canManage, isPayee] = [useCan('managePayments'), useCan('billAndClaim')];
  const Actions =
    transfer?.state === 'valid' && ((canManage && ShipperActions) || (isPayee && ReceiptButton));
  return (
    <Screen
      scroll={false}
      title={t('transfers.one')}
      subtitle={transfer && otherSide(transfer)}
      footer={Actions && <Actions transfer={transfer} />}
    >
      <PagedList
        list={query}
        items={transfer?.lines}
        skeleton="rows"
        header={transfer && <Summary transfer={transfer} />}
        renderItem={(line) => (
          <JobLine
            line={line}
            amount={line.amount}
            hint={dotted(
              line.billNumber && t('bills.named', { number: line.billNumber }),
              isPositive(line.tds) && t('transfers.tdsOf', { amount: formatRupees(line.tds) }),
            )}

            struck={transfer.state === 'voided'}
          />
        )}
      />
    </Screen>
  );
}
