import { useState } from 'react';
import { LIMITS } from '#domain/limits.js';
import { formatPhone } from '#domain/formatPhone.js';
import { simplify } from '#domain/typed/plain.js';
import { dotted, formatCount, formatTown, hasText } from '../../../format';
import { useServerList } from '../../../hooks';
import { i18n } from '../../../locales';

/** A consignee's address, with its town unless the address names it. A product has none. */
export const addressOf = ({ address, place }) =>
  dotted(address, place && !hasText(place.town, address) && formatTown(place));

/** Left out while it is the transporter's only name. */
export const phoneOf = ({ name, phone }) =>
  phone && name !== formatPhone(phone) && formatPhone(phone);

function membersOf({ memberCount: count, firstNames = [] }) {
  const more = count > firstNames.length ? ['…'] : [];
  const howMany = i18n.t('transporters.transporters.count', { count });
  return dotted(howMany, [...firstNames, ...more].join(', '));
}

const transporters = {
  path: '/transporters',
  params: { all: true },
  hintOf: (transporter) =>
    dotted(
      phoneOf(transporter),
      !transporter.hasJoined && i18n.t('transporters.notJoined'),
      transporter.status === 'blocked' && i18n.t('transporters.blocked'),
    ),
};

/** A shipper's lists: where each is read, and the line that tells two of one name apart. */
export const LISTS = {
  products: { path: '/products', hintOf: addressOf },
  consignees: { path: '/consignees', hintOf: addressOf },
  groups: { path: '/groups', params: { brief: true }, hintOf: membersOf },
  transporters,
  invitees: { ...transporters, params: { all: true, status: 'active' } },
};

export const distinct = (records) =>
  records.filter(({ id }, at) => records.findIndex((other) => other.id === id) === at);

/** A record's name where it stands alone, with its hint if it has a namesake. */
export function nameAmong(records, record, { hintOf }) {
  const isNamesake = ({ id, name }) => id !== record.id && simplify(name) === simplify(record.name);
  const hint = records.some(isNamesake) && hintOf(record);
  return hint ? `${record.name} (${hint})` : record.name;
}

/** One of the lists, a page at a time, searched on the server. */
export function useSearchedList({ path, params }) {
  const [search, setSearch] = useState('');
  const list = useServerList(path, { ...params, q: search, limit: LIMITS.pageSize });
  return { list, search, setSearch };
}

/** A list's length, once it is known. */
export const countText = (sentence, { summary }) =>
  summary &&
  i18n.t(sentence, { count: summary.count, replace: { count: formatCount(summary.count) } });
