import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { formatAmount, formatRupees, priceOf } from '#domain/money.js';
import { isMuchLower, lowerBySteps } from '#domain/quoting.js';
import { autoBidFormSchemaFor } from '#domain/schemas/quote.js';
import {
  Button,
  ChoiceField,
  confirm,
  FailureNotice,
  FormSheet,
  IconLine,
  Text,
  TextField,
} from '../../../components';
import { dotted, formatPerTonne } from '../../../format';
import { useWrite } from '../../../hooks';
import { patchCachedRequest } from '../../../services/queryClient';
import { totalInWords } from '../quoting/totalInWords';

const TONES = { on: 'good', at_floor: 'amber', stopped: 'amber' };

/** What the company's auto-bid is doing, if it has one. */
export function AutoBidState({ request: { autoBid } }) {
  const { t } = useTranslation();
  if (!autoBid) return null;
  return (
    <IconLine icon="robot-outline" tone={TONES[autoBid.state]} role="status" bold>
      {t(`auction.auto.states.${autoBid.state}`, { floor: formatRupees(autoBid.floor) })}
    </IconLine>
  );
}

function AutoBidFields({ form, request, schema }) {
  const { t } = useTranslation();
  const { floor } = schema.safeParse(useWatch({ control: form.control })).data ?? {};
  const price = floor && priceOf({ basis: 'truck', amount: floor }, request.weightKg);
  const steps = [request.minStep, ...lowerBySteps(request), request.autoBid?.step].filter(Boolean);
  return (
    <>
      <Text tone="muted">{t('auction.auto.how')}</Text>
      <TextField
        form={form}
        name="floor"
        kind="amount"
        prefix="₹"
        label={t('auction.auto.floor')}
        hint={
          price
            ? dotted(formatPerTonne(price.ratePerTonne), totalInWords(floor, {}))
            : t('auction.auto.floorHint', { total: formatRupees(request.myQuote.amountTotal) })
        }
      />
      <ChoiceField
        form={form}
        name="step"
        label={t('auction.lowerBy')}
        options={[...new Set(steps)].map((value) => ({ value, label: formatRupees(value) }))}
      />
    </>
  );
}

function AutoBidSheet({ request, onClose }) {
  const { t } = useTranslation();
  const { id, autoBid, myQuote } = request;
  const path = `/requests/${id}/auto-bid`;
  const show = (shown) => patchCachedRequest(id, () => ({ autoBid: shown }));
  const start = useWrite('PUT', path, { onSuccess: show });
  const stop = useWrite('DELETE', path, { onSuccess: () => show(undefined).then(onClose) });
  const isOn = autoBid?.state === 'on';
  const schema = autoBidFormSchemaFor(myQuote.amountTotal);

  // Nobody is there to be asked about each bid, so a floor that may be a slip is asked about now.
  async function save(values) {
    const figures = { floor: formatRupees(values.floor), total: formatRupees(myQuote.amountTotal) };
    const question = {
      title: t('auction.auto.low.title', figures),
      message: t('auction.auto.low.message', figures),
      confirmLabel: t('auction.auto.start'),
    };
    const isDoubtful = isMuchLower(values.floor, myQuote.amountTotal);
    if (isDoubtful && !(await confirm(question))) return false;
    return start.send(values);
  }

  const turnOff = isOn && (
    <>
      <FailureNotice failure={stop.error} />
      <Button
        variant="outlined"
        label={t('auction.auto.turnOff')}
        busy={stop.isPending}
        onPress={stop.send}
      />
    </>
  );
  return (
    <FormSheet
      title={t('auction.auto.title')}
      schema={schema}
      defaults={{
        floor: isOn ? formatAmount(autoBid.floor) : '',
        step: autoBid?.step ?? lowerBySteps(request)[0],
      }}
      submitLabel={t(isOn ? 'common.save' : 'auction.auto.start')}
      actions={turnOff}
      onSubmit={save}
      onClose={onClose}
    >
      {(form) => <AutoBidFields form={form} request={request} schema={schema} />}
    </FormSheet>
  );
}

export function AutoBidButton({ request, grow }) {
  const { t } = useTranslation();
  const [isOpen, setOpen] = useState(false);
  return (
    <>
      <Button
        grow={grow}
        variant="outlined"
        label={t('auction.auto.title')}
        onPress={() => setOpen(true)}
      />
      {isOpen && <AutoBidSheet request={request} onClose={() => setOpen(false)} />}
    </>
  );
}
