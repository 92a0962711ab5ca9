import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { formatRupees, priceOf } from '#domain/money.js';
import { BASES } from '#domain/quoting.js';
import { offerSchema } from '#domain/schemas/quote.js';
import {
  Button,
  ChoiceField,
  FailureNotice,
  FormSheet,
  IconLine,
  Text,
  TextField,
  toast,
} from '../../../components';
import { formatPrice, optionsOf } from '../../../format';
import { useWrite } from '../../../hooks';

const offerTo = ({ transporterCompanyId }, { invitees = [] }) =>
  invitees.find((invitee) => invitee.transporterCompanyId === transporterCompanyId)?.offer;

/** Under a quote in the ranking: an offer that waits or was declined. An accepted one is the quote. */
export function OfferLine({ request, row }) {
  const { t } = useTranslation();
  const offer = offerTo(row, request);
  if (offer?.quoteId !== row.quoteId || !offer.amountTotal || request.state !== 'closed')
    return null;
  return (
    <IconLine icon="handshake-outline" tone={offer.state === 'open' ? 'info' : 'muted'}>
      {t(`ranking.offer.${offer.state}`, { amount: formatRupees(offer.amountTotal) })}
    </IconLine>
  );
}

function OfferFields({ form, request, row }) {
  const { t } = useTranslation();
  const typed = offerSchema.safeParse(useWatch({ control: form.control })).data;
  return (
    <>
      <Text tone="muted">{t('ranking.offer.how', { price: formatPrice(row) })}</Text>
      <ChoiceField
        segmented
        hideLabel
        form={form}
        name="basis"
        label={t('invitation.basis')}
        options={optionsOf(t, 'invitation.bases', BASES)}
      />
      <TextField
        form={form}
        name="amount"
        kind="amount"
        prefix="₹"
        label={t('ranking.offer.amount')}
        hint={typed && formatPrice({ ...typed, ...priceOf(typed, request.weightKg) })}
      />
    </>
  );
}

export function OfferSheet({ request, row, onClose }) {
  const { t } = useTranslation();
  const { transporterName: name } = row;
  const path = `/quotes/${row.quoteId}/offer`;
  const offer = useWrite('PUT', path, {
    onSuccess: () => toast(t('ranking.offer.done', { name })),
  });
  const withdraw = useWrite('DELETE', path, { onSuccess: onClose });
  const actions = offerTo(row, request)?.state === 'open' && (
    <>
      <FailureNotice failure={withdraw.error} />
      <Button
        variant="outlined"
        label={t('ranking.offer.withdraw')}
        busy={withdraw.isPending}
        onPress={withdraw.send}
      />
    </>
  );
  return (
    <FormSheet
      title={t('ranking.offer.named', { name })}
      schema={offerSchema}
      defaults={{ basis: row.basis, amount: '' }}
      submitLabel={t('ranking.offer.send')}
      actions={actions}
      onSubmit={offer.send}
      onClose={onClose}
    >
      {(form) => <OfferFields form={form} request={request} row={row} />}
    </FormSheet>
  );
}
