import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { isAuction, MODES } from '#domain/requests.js';
import { MINUTE } from '#domain/time.js';
import { Card, ChoiceField, TextField } from '../../../../components';
import { formatDuration, optionsOf } from '../../../../format';
import { DeadlineField } from './DeadlineField';

const USUAL_AUCTION_MINUTES = [15, 30, 60, 120];

/** Once `published`, only the deadline can change. */
export function QuotingFields({ form, published }) {
  const { t } = useTranslation();
  const [mode, auctionMinutes, loadDate] = useWatch({
    control: form.control,
    name: ['mode', 'auctionMinutes', 'loadDate'],
  });
  const durations = [...new Set([...USUAL_AUCTION_MINUTES, auctionMinutes])].map((value) => ({
    value,
    label: formatDuration(value * MINUTE),
  }));
  return (
    <Card title={t('requestForm.quoting')} icon="gavel" gap="md">
      {!published && (
        <ChoiceField
          segmented
          hideLabel
          form={form}
          name="mode"
          label={t('requestForm.mode')}
          hint={t(`requestForm.modeHints.${mode}`)}
          options={optionsOf(t, 'requests.modes', MODES)}
        />
      )}
      <DeadlineField form={form} closesAt={published?.closesAt} loadDate={loadDate} />
      {!published && isAuction({ mode }) && (
        <>
          <ChoiceField
            form={form}
            name="auctionMinutes"
            label={t('requestForm.auctionDuration')}
            hint={t('requestForm.auctionDurationHint')}
            options={durations}
          />
          <TextField
            form={form}
            name="minStep"
            kind="amount"
            prefix="₹"
            label={t('requestForm.minStep')}
            hint={t('requestForm.minStepHint')}
          />
        </>
      )}
    </Card>
  );
}
