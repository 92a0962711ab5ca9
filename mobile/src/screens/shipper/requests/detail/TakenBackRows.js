import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { formatRupees } from '#domain/money.js';
import { Button, Row } from '../../../../components';
import { dotted } from '../../../../format';
import { useCan } from '../../../../hooks';
import { AwardSheet } from '../QuoteSheets';

/** Quotes whose award was taken back. They are out of the ranking, but can be awarded again. */
export function TakenBackRows({ request }) {
  const { t } = useTranslation();
  const mayAward = useCan('award');
  const [chosen, setChosen] = useState(null);
  const buttonFor = (row) => (
    <Button
      variant="text"
      label={t('requests.steps.awardAgain')}
      aria-label={dotted(t('requests.steps.awardAgain'), row.transporterName)}
      onPress={() => setChosen(row)}
    />
  );
  return (
    <>
      {request.takenBack?.map((row) => (
        <Row
          key={row.quoteId}
          title={row.transporterName}
          hint={dotted(
            t('outcome.labels.taken_back'),
            row.amountTotal && formatRupees(row.amountTotal),
          )}
          right={mayAward && buttonFor(row)}
        />
      ))}
      {mayAward && chosen && (
        <AwardSheet request={request} row={chosen} onClose={() => setChosen(null)} />
      )}
    </>
  );
}
