import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { LIMITS } from '#domain/limits.js';
import { IconButton } from '../basics/IconButton';
import { Input } from './Input';
import { useAfterPause } from './useAfterPause';

/** Holds its own text, and calls `onSearch(text)` when the typing pauses. */
export function SearchField({ label, onSearch, defaultValue = '', ...input }) {
  const { t } = useTranslation();
  const [text, setText] = useState(defaultValue);
  const searchAfterPause = useAfterPause(onSearch);

  function change(next) {
    setText(next);
    searchAfterPause(next);
  }
  const name = label ?? t('common.search');
  return (
    <Input
      kind="search"
      role="searchbox"
      icon="magnify"
      label={name}
      placeholder={name}
      maxLength={LIMITS.nameLength}
      value={text}
      onChangeText={change}
      right={
        text ? (
          <IconButton icon="close" label={t('common.clearSearch')} onPress={() => change('')} />
        ) : null
      }
      {...input}
    />
  );
}
