import { useTranslation } from 'react-i18next';
import { ANY_NEED, NEEDS } from '#domain/needs.js';
import { REQUEST_STATES } from '#domain/requests.js';
import { Chips, SearchField } from '../../../components';
import { filterOptionsOf, formatCount } from '../../../format';

/** `filter` is `{ state }` or `{ need }`. The kinds of need show once "Needs you" is chosen. */
export function RequestFilters({ filter, needCounts = [], onSearch, onChange }) {
  const { t } = useTranslation();
  const countOf = (need) => needCounts.find(({ kind }) => kind === need)?.count ?? 0;
  const optionOf = (need) => ({
    value: need,
    label: `${t(`requests.needs.${need}`)} ${formatCount(countOf(need))}`,
  });
  const [all, ...states] = filterOptionsOf(t, 'load.states', REQUEST_STATES);
  const kinds = NEEDS.filter((need) => countOf(need) > 0 || need === filter.need);
  return (
    <>
      <SearchField label={t('requests.search')} onSearch={onSearch} />
      <Chips
        scroll
        label={t('requests.filter')}
        options={[all, optionOf(ANY_NEED), ...states]}
        value={filter.need ? ANY_NEED : filter.state}
        onChange={(value) => onChange(value === ANY_NEED ? { need: value } : { state: value })}
      />
      {filter.need && kinds.length > 0 && (
        <Chips
          label={t('requests.needs.any')}
          options={kinds.map(optionOf)}
          value={filter.need}
          onChange={(need) => onChange({ need: need === filter.need ? ANY_NEED : need })}
        />
      )}
    </>
  );
}
