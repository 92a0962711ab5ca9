import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { winRateFilterSchema } from '../../../../../domain/schemas/history.js';
import { FormSheet, IconButton, Notice, PickerField } from '../../../components';
import { dotted } from '../../../format';
import { ALL_TIME, PeriodField, periodText } from '../../common/money/PeriodField';

export const NO_FILTER = { shipperId: '', ...ALL_TIME };

export const countFilters = ({ shipperId, from, to }) =>
  [shipperId, from || to].filter(Boolean).length;

/** Opens the choice of one shipper and a period. */
export function FilterButton({ filter, shippers = [], onChange }) {
  const { t } = useTranslation();
  const [isOpen, setOpen] = useState(false);
  const options = [
    { value: '', label: t('bids.allShippers') },
    ...shippers.map(({ id, name }) => ({ value: id, label: name })),
  ];
  return (
    <>
      <IconButton
        icon="filter-variant"
        label={t('bids.filter')}
        count={countFilters(filter)}
        onPress={() => setOpen(true)}
      />
      {isOpen && (
        <FormSheet
          dirty={false}
          title={t('bids.filter')}
          schema={winRateFilterSchema}
          defaults={filter}
          submitLabel={t('common.show')}
          onSubmit={({ shipperId = '', from = '', to = '' }) => onChange({ shipperId, from, to })}
          onClose={() => setOpen(false)}
        >
          {(form) => (
            <>
              <PickerField
                form={form}
                name="shipperId"
                label={t('money.shipper')}
                options={options}
              />
              <PeriodField allowAllTime form={form} />
            </>
          )}
        </FormSheet>
      )}
    </>
  );
}

/** Says what the list is narrowed to, so that nobody takes it for the whole. */
export function FilterNotice({ filter, shippers = [], onChange }) {
  const { t } = useTranslation();
  if (countFilters(filter) === 0) return null;
  const shipper = shippers.find(({ id }) => id === filter.shipperId);
  return (
    <Notice
      tone="primary"
      icon="filter-variant"
      text={dotted(shipper?.name, periodText(filter, t))}
      action={{ label: t('common.clearFilter'), onPress: () => onChange(NO_FILTER) }}
    />
  );
}
