import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { CLAIM_KINDS, isPricedByWeight, weighbridgeDifference } from '#domain/claims.js';
import { formatAmount, formatRupees, isPositive } from '#domain/money.js';
import { claimSchema, weighedKg } from '#domain/schemas/claim.js';
import {
  Button,
  ChoiceField,
  FormSheet,
  IconButton,
  Row,
  Text,
  TextField,
  toast,
  useField,
} from '../../../components';
import { formatKg, formatRateOf, optionsOf } from '../../../format';
import { useWrite } from '../../../hooks';
import { keptFiles } from '../../../platform/keptFiles';
import { newIdempotencyKey } from '../../../services/idempotencyKey';
import { deliver } from '../../../services/outbox/delivery';
import { Sources } from '../job/AddPaperSheet';
import { AmountField, ReasonField } from './MoneyFields';

/** Typing the weighed quantity fills in the amount, which can still be changed. */
function WeighedField({ form, job, request: { weightKg, myQuote: quote } }) {
  const { t } = useTranslation();
  const { onChange } = useField(form, 'weighedKg');
  function weigh(text) {
    onChange(text);
    const { data: kg } = weighedKg.safeParse(text);
    const difference = kg && weighbridgeDifference({ ...job, quote }, kg);
    form.fill('amount', difference && isPositive(difference) ? formatAmount(difference) : '');
  }
  return (
    <TextField
      form={form}
      name="weighedKg"
      kind="amount"
      label={t('claims.weighed')}
      hint={t('claims.agreedWeight', { weight: formatKg(weightKg), rate: formatRateOf(quote) })}
      onChangeText={weigh}
    />
  );
}

function PaperField({ request, paper, onChange }) {
  const { t } = useTranslation();
  const [isPicking, setPicking] = useState(false);
  if (paper) {
    const remove = (
      <IconButton icon="close" label={t('common.delete')} onPress={() => onChange(null)} />
    );
    return <Row icon="paperclip" title={paper.name ?? t('papers.kinds.photo')} right={remove} />;
  }
  if (!isPicking) {
    return (
      <Button
        variant="text"
        icon="paperclip"
        label={t('papers.add')}
        onPress={() => setPicking(true)}
      />
    );
  }
  return (
    <Sources
      request={request}
      kind="other"
      onPicked={(file) => onChange(file && { ...file, id: newIdempotencyKey() })}
    />
  );
}

function ClaimFields({ form, job, request, deduction }) {
  const { t } = useTranslation();
  const kind = useWatch({ control: form.control, name: 'kind' });
  const kinds = job.endedAt ? ['cancellation_charge', 'detention', 'other'] : CLAIM_KINDS;
  return (
    <>
      {deduction ? (
        <Text tone="muted">
          {t('claims.deducted', { amount: formatRupees(deduction.most), reason: deduction.reason })}
        </Text>
      ) : (
        <ChoiceField
          form={form}
          name="kind"
          label={t('money.kind')}
          options={optionsOf(t, 'money.kinds', kinds)}
        />
      )}
      {kind === 'weighbridge' && !deduction && isPricedByWeight(job, request.myQuote) && (
        <WeighedField form={form} job={job} request={request} />
      )}
      <AmountField form={form} name="amount" />
      <ReasonField form={form} />
    </>
  );
}

/** The claim needs the paper's id, so the paper goes at once and not by the outbox. Its own id stores it once. */
async function upload(request, { id, uri, name }) {
  await keptFiles.keep(id, uri);
  const body = { kind: 'other', ...(name && { fileName: name }) };
  const sending = deliver({ type: 'paper', id, requestId: request.id, body });
  return (await sending.finally(() => keptFiles.discard(id))).id;
}

/** Asks for more than the freight, or given a `deduction` objects to it. */
export function ClaimSheet({ job, request, deduction, onClose }) {
  const { t } = useTranslation();
  const [paper, setPaper] = useState(null);
  const { send } = useWrite('POST', `/requests/${request.id}/claims`, {
    onSuccess: () => toast(t('claims.sent')),
  });
  const defaults = {
    awardId: job.id,
    deductionId: deduction?.id,
    kind: deduction?.kind ?? (job.endedAt ? 'cancellation_charge' : 'detention'),
    amount: deduction ? formatAmount(deduction.most) : '',
    weighedKg: '',
    reason: '',
  };

  async function submit(claim) {
    const documentId = paper ? (paper.documentId ?? (await upload(request, paper))) : undefined;
    if (paper) setPaper({ ...paper, documentId });
    return send({
      ...claim,
      documentId,
      weighedKg: claim.kind === 'weighbridge' ? claim.weighedKg : undefined,
    });
  }
  return (
    <FormSheet
      title={t(deduction ? 'claims.object' : 'claims.make')}
      schema={claimSchema}
      defaults={defaults}
      submitLabel={t('common.send')}
      onSubmit={submit}
      onClose={onClose}
    >
      {(form) => (
        <>
          <ClaimFields form={form} job={job} request={request} deduction={deduction} />
          {!job.endedAt && <PaperField request={request} paper={paper} onChange={setPaper} />}
        </>
      )}
    </FormSheet>
  );
}
