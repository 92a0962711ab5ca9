import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { hasText } from '../../format';
import { useIsWide } from '../../theme';
import { Button } from '../basics/Button';
import { afterTap, isChosen } from '../controls/Choices';
import { OptionRow } from '../controls/OptionRow';
import { SearchField } from '../controls/SearchField';
import { Stack } from '../layout/Stack';
import { EmptyState } from '../states/EmptyState';
import { Loaded } from '../states/Loaded';
import { NoMatch } from '../states/PagedList';
import { Sheet } from './Sheet';

const MOST_WITHOUT_SEARCH = 6;

function Options({ options, search, empty, choice, onPick }) {
  const { t } = useTranslation();
  if (options.length === 0 && search) return <NoMatch compact />;
  if (options.length === 0) {
    return (
      <EmptyState
        compact
        icon="format-list-bulleted"
        title={t('common.states.nothingToChoose')}
        {...empty}
      />
    );
  }
  return (
    <Stack gap="none">
      {options.map((option) => (
        <OptionRow
          key={String(option.value)}
          icon={option.icon}
          title={option.label}
          hint={option.hint}
          multiple={choice.multiple}
          chosen={isChosen(option, choice)}
          onPress={() => onPick(option)}
        />
      ))}
    </Stack>
  );
}

/**
 * Picks from `{value, label, hint, icon}` options, and calls `onChange(value, option)`. It filters
 * them itself unless given `onSearch`. `query` lends its loading and failed states, and
 * `onAdd(searchedText)` offers to add a new one.
 */
export function PickerSheet({
  title,
  options = [],
  value,
  multiple,
  onChange,
  onClose,
  query,
  onSearch,
  searchLabel,
  onAdd,
  addLabel,
  empty,
}) {
  const { t } = useTranslation();
  const [search, setSearch] = useState('');
  const isWide = useIsWide();
  const choice = { value, multiple };
  const searchable = Boolean(onSearch) || options.length > MOST_WITHOUT_SEARCH;

  function find(text) {
    setSearch(text);
    onSearch?.(text);
  }
  function close() {
    onSearch?.('');
    onClose();
  }
  function pick(option) {
    onChange(afterTap(option, choice), option);
    if (!multiple) close();
  }
  function add() {
    close();
    onAdd(search);
  }

  const found = onSearch
    ? options
    : options.filter(({ label, hint }) => hasText(search, label, hint));
  const list = (
    <Options options={found} search={search} empty={empty} choice={choice} onPick={pick} />
  );
  const awaitsSearch = query?.isEnabled === false;
  const footer = (onAdd || multiple) && (
    <>
      {onAdd && (
        <Button
          variant="tonal"
          icon="plus"
          label={search ? t('common.addNamed', { name: search }) : (addLabel ?? t('common.addNew'))}
          onPress={add}
        />
      )}
      {multiple && <Button label={t('common.done')} onPress={close} />}
    </>
  );
  return (
    <Sheet title={title} tall={searchable} footer={footer} onClose={close}>
      {searchable && (
        <SearchField label={searchLabel} autoFocus={Boolean(onSearch) || isWide} onSearch={find} />
      )}
      {query && !awaitsSearch ? (
        <Loaded query={query} skeleton="rows">
          {() => list}
        </Loaded>
      ) : (
        list
      )}
    </Sheet>
  );
}
