import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { LIMITS } from '../../../../domain/limits.js';
import { IconButton } from '../basics/IconButton';
import { Input } from './Input';

const PAUSE_MS = 250;

/** Holds its own text, and calls `onSearch(text)` when the typing pauses. */
export function SearchField({ label, onSearch, defaultValue = '', ...input }) {
  const { t } = useTranslation();
  const [text, setText] = useState(defaultValue);
  const timer = useRef(null);
  useEffect(() => () => clearTimeout(timer.current), []);

  function change(next) {
    setText(next);
    clearTimeout(timer.current);
    timer.current = setTimeout(() => onSearch(next.trim()), next ? PAUSE_MS : 0);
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
