import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { canRemovePaper } from '#domain/access.js';
import { lrNumberSchema } from '#domain/schemas/trip.js';
import { Button, FormSheet, Row, TextField } from '../../../components';
import { useUser, useWrite } from '../../../hooks';
import { cacheRecord } from '../../../services/outbox/delivery';

export function LrNumberField(field) {
  const { t } = useTranslation();
  return <TextField name="lrNumber" kind="code" label={t('papers.lrNumber')} {...field} />;
}

/** An LR's number, which can be added or corrected after the paper has gone. */
export function LrNumberRow({ paper }) {
  const { t } = useTranslation();
  const canChange = canRemovePaper(useUser(), paper);
  const [isChanging, setIsChanging] = useState(false);
  const change = useWrite('PATCH', `/documents/${paper.id}`, {
    onSuccess: (numbered) => cacheRecord('paper', numbered),
  });
  const label = t('papers.lrNumber');
  const action = t(paper.lrNumber ? 'trip.assign.change' : 'papers.addLrNumber');
  const button = <Button variant="text" label={action} onPress={() => setIsChanging(true)} />;
  if (!paper.lrNumber && !canChange) return null;
  return (
    <>
      <Row title={label} hint={paper.lrNumber} right={canChange && button} />
      {isChanging && (
        <FormSheet
          title={label}
          schema={lrNumberSchema}
          defaults={{ lrNumber: paper.lrNumber ?? '' }}
          onSubmit={change.send}
          onClose={() => setIsChanging(false)}
        >
          {(form) => <LrNumberField form={form} hideLabel autoFocus />}
        </FormSheet>
      )}
    </>
  );
}
