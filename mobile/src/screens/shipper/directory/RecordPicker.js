import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { LIMITS } from '#domain/limits.js';
import { PickerField } from '../../../components';
import { useServerData } from '../../../hooks';
import { distinct, nameAmong } from './lists';

/**
 * A field that picks from one of the lists in lists.js. `first` is its first page and whatever is
 * chosen already, and `count` its length. Past a page, the server does the searching.
 */
export function RecordPicker({ form, name, list, first, count, isOffered, onPick, ...picker }) {
  const { t } = useTranslation();
  const [search, setSearch] = useState('');
  const [picked, setPicked] = useState([]);
  const found = useServerData(
    list.path,
    { ...list.params, q: search, limit: LIMITS.pageSize },
    { enabled: search !== '' },
  );
  const known = distinct([...first, ...picked]);
  const chosenIds = [useWatch({ control: form.control, name })].flat();
  const chosen = known.filter(({ id }) => chosenIds.includes(id));
  const shown = search ? (found.data?.items ?? []) : known;

  function pick({ record }) {
    setPicked([record, ...picked]);
    onPick?.(record);
  }
  const searching = { query: found, onSearch: setSearch, searchLabel: t('masters.searchAll') };
  return (
    <PickerField
      form={form}
      name={name}
      text={chosen.map((record) => nameAmong(known, record, list)).join(', ')}
      options={shown
        .filter((record) => isOffered?.(record) ?? true)
        .map((record) => ({
          value: record.id,
          label: record.name,
          hint: list.hintOf(record),
          record,
        }))}
      onPick={pick}
      {...(count > LIMITS.pageSize && searching)}
      {...picker}
    />
  );
}
