import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { filterFormSchema } from '#domain/schemas/history.js';
import { FormSheet, IconButton, Notice, PickerField } from '../../../components';
import { dotted } from '../../../format';
import { PeriodField } from './PeriodField';
import { ALL_TIME, periodText } from './periods';

const NO_FILTER = { partyId: '', ...ALL_TIME };

/** Narrows a list to one company or person, sent as `partyParam`, and to a period. */
export function useFilter(partyParam) {
  const [chosen, choose] = useState(NO_FILTER);
  const { partyId, from, to } = chosen;
  return {
    chosen,
    choose,
    params: { [partyParam]: partyId, from, to },
    count: [partyId, from || to].filter(Boolean).length,
  };
}

/** `parties` are `{id, name, companyName}`. `anyLabel` is the choice of no one in particular. */
export function FilterButton({ filter, title, partyLabel, anyLabel, parties = [] }) {
  const { t } = useTranslation();
  const [isOpen, setOpen] = useState(false);
  const options = [
    { value: '', label: anyLabel },
    ...parties.map(({ id, name, companyName }) => ({ value: id, label: name, hint: companyName })),
  ];
  return (
    <>
      <IconButton
        icon="filter-variant"
        label={title}
        count={filter.count}
        onPress={() => setOpen(true)}
      />
      {isOpen && (
        <FormSheet
          dirty={false}
          title={title}
          schema={filterFormSchema}
          defaults={filter.chosen}
          submitLabel={t('common.show')}
          onSubmit={({ partyId = '', from = '', to = '' }) => filter.choose({ partyId, from, to })}
          onClose={() => setOpen(false)}
        >
          {(form) => (
            <>
              <PickerField form={form} name="partyId" label={partyLabel} options={options} />
              <PeriodField allowAllTime form={form} />
            </>
          )}
        </FormSheet>
      )}
    </>
  );
}

/** Says what the list is narrowed to, so that nobody takes it for the whole. */
export function FilterNotice({ filter: { chosen, choose, count }, parties = [] }) {
  const { t } = useTranslation();
  if (count === 0) return null;
  const party = parties.find(({ id }) => id === chosen.partyId);
  return (
    <Notice
      tone="primary"
      icon="filter-variant"
      text={dotted(party?.name, periodText(chosen, t))}
      action={{ label: t('common.clearFilter'), onPress: () => choose(NO_FILTER) }}
    />
  );
}
