import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { LIMITS } from '#domain/limits.js';
import { placeOfTown } from '#domain/place.js';
import {
  Button,
  Chips,
  Field,
  Inline,
  Input,
  PickerSheet,
  useAfterPause,
  useField,
} from '../../../components';
import { townWithState } from '../../../format';
import { useServerData } from '../../../hooks';
import { withFoundTowns, withText } from './townOfAddress';

const TOWNS_IN_VIEW = 3;

const placesOf = ({ items }) =>
  items.map((town) => ({ ...placeOfTown(town), isCertain: town.isCertain }));

function useTownSearch() {
  const [text, search] = useState('');
  const query = useServerData('/places', { q: text }, { enabled: text !== '', select: placesOf });
  const optionOf = (place) => ({
    value: place.placeId,
    label: townWithState(place),
    place,
  });
  return { text, search, query, optionOf };
}

function TownSheet({ value, onPick, onClose }) {
  const { t } = useTranslation();
  const { search, query, optionOf } = useTownSearch();
  return (
    <PickerSheet
      title={t('load.place.nearestTown')}
      searchLabel={t('load.place.searchTown')}
      empty={{ icon: 'map-search-outline', title: t('load.place.searchHint') }}
      query={query}
      options={query.data?.map(optionOf)}
      value={value}
      onSearch={search}
      onChange={(_id, { place }) => onPick(place)}
      onClose={onClose}
    />
  );
}

/**
 * An address, kept as typed, and the town that it is in, found from that same text. The form holds
 * `{text, placeId, town, townHi, state, lat, lon}`, or null while it is empty.
 */
export function PlaceField({ form, name, label }) {
  const { t } = useTranslation();
  const { value, onChange, ref, error } = useField(form, name);
  const { text: searched, search, query, optionOf } = useTownSearch();
  const searchAfterPause = useAfterPause(search);
  const [isPicking, setPicking] = useState(false);
  const text = value?.text ?? '';
  const hasTown = Boolean(value?.placeId);
  const pick = (place) => onChange({ ...place, text, pickedFor: text, isUnasked: false });

  const found = text && searched === text.trim() ? query.data : undefined;
  const followFoundTowns = useEffectEvent(() => {
    const next = withFoundTowns(value, found);
    if (next !== value) onChange(next);
  });
  useEffect(() => {
    if (found) followFoundTowns();
  }, [found]);

  // An address may also arrive from another field, with no town.
  const searchForTown = useEffectEvent(searchAfterPause);
  useEffect(() => {
    if (!hasTown) searchForTown(text);
  }, [hasTown, text]);

  function type(next) {
    onChange(withText(value, next));
    searchAfterPause(next);
  }
  const offered = hasTown ? [value] : (found ?? []).slice(0, TOWNS_IN_VIEW);
  const lacksTown = error?.code === 'required' && text !== '';
  return (
    <Field
      label={label}
      error={lacksTown ? { code: 'unknown_place' } : error}
      hint={found?.length === 0 && !hasTown ? t('load.place.notListed') : null}
    >
      <Input
        ref={ref}
        label={label}
        placeholder={t('load.place.placeholder')}
        maxLength={LIMITS.addressLength}
        invalid={Boolean(error)}
        value={text}
        onChangeText={type}
      />
      {text ? (
        <Inline wrap style={{ rowGap: 0 }}>
          {offered.length > 0 && (
            <Chips
              label={t('load.place.townOf', { label })}
              options={offered.map((place) => ({ ...optionOf(place), icon: 'map-marker-outline' }))}
              value={value.placeId}
              onChange={(id) => pick(offered.find(({ placeId }) => placeId === id))}
            />
          )}
          <Button
            variant="text"
            label={t(hasTown ? 'load.place.changeTown' : 'load.place.pickTown')}
            onPress={() => setPicking(true)}
          />
        </Inline>
      ) : null}
      {isPicking && (
        <TownSheet value={value?.placeId} onPick={pick} onClose={() => setPicking(false)} />
      )}
    </Field>
  );
}
