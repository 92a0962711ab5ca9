import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { COST_PARTS, marginOf } from '#domain/jobCost.js';
import { formatAmount, formatRupees, isNegative } from '#domain/money.js';
import { jobCostSchema } from '#domain/schemas/history.js';
import { Button, Card, FormSheet, LabelValue, Text, TextField } from '../../../components';
import { useWrite } from '../../../hooks';

const byPart = (entryOf) => Object.fromEntries(COST_PARTS.map(entryOf));

function CostSheet({ request: { id, myCost }, onClose }) {
  const { t } = useTranslation();
  const { send } = useWrite('PATCH', `/requests/${id}/cost`);
  const edits = {
    record: myCost,
    valuesOf: (cost) => byPart((part) => [part, cost[part] ? formatAmount(cost[part]) : '']),
    describe: (cost) =>
      byPart((part) => [t(`margins.parts.${part}`), formatRupees(cost[part] ?? 0)]),
  };
  return (
    <FormSheet
      title={t('margins.cost')}
      schema={jobCostSchema}
      edits={edits}
      onSubmit={send}
      onClose={onClose}
    >
      {(form) => (
        <>
          <Text tone="muted">{t('margins.private')}</Text>
          {COST_PARTS.map((part) => (
            <TextField
              key={part}
              form={form}
              name={part}
              kind="amount"
              prefix="₹"
              label={t(`margins.parts.${part}`)}
            />
          ))}
        </>
      )}
    </FormSheet>
  );
}

/** What the job costs the transporter, and what that leaves. Absent for one who sees no amounts. */
export function CostCard({ request }) {
  const { t } = useTranslation();
  const [isEditing, setEditing] = useState(false);
  const { myCost: cost, award } = request;
  if (!cost) return null;
  const margin = marginOf({ earned: award.cost, spent: cost.spent });
  return (
    <Card title={t('margins.cost')} icon="lock-outline">
      <Text variant="meta" tone="muted">
        {t('margins.private')}
      </Text>
      {COST_PARTS.map((part) => (
        <LabelValue
          key={part}
          label={t(`margins.parts.${part}`)}
          value={cost[part] && formatRupees(cost[part])}
        />
      ))}
      {margin && (
        <LabelValue
          bold
          label={t('margins.margin')}
          value={formatRupees(margin)}
          tone={isNegative(margin) ? 'red' : 'good'}
        />
      )}
      <Button
        variant="text"
        icon="pencil-outline"
        label={t(margin ? 'margins.change' : 'margins.add')}
        onPress={() => setEditing(true)}
      />
      {isEditing && <CostSheet request={request} onClose={() => setEditing(false)} />}
    </Card>
  );
}
