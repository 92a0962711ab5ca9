import { ensure, Refusal } from '#domain/errors.js';
import { LIMITS } from '#domain/limits.js';
import { inviteSchema } from '#domain/schemas/account.js';
import * as schemas from '#domain/schemas/directory.js';
import { validate } from '#domain/schemas/validate.js';
import { simplify } from '#domain/typed/plain.js';
import { weightMayBeTonnes } from '#domain/typed/weight.js';

// How each kind's row, `{ field: text }`, becomes a record. A fault is thrown as a refusal.

const TOWNS_OFFERED = 3;
const groupNames = schemas.groupSchema.shape.name.array().max(LIMITS.groups);

/** A spreadsheet takes a phone or a PIN for a quantity, and writes it as '9,80,00,00,021.0'. */
function asDigits(text, field) {
  const [, figure, places] = /^(\d[.,]\d+|\d)e\+?(\d{1,2})$/i.exec(text) ?? [];
  if (!figure)
    return /^\d+(,\d{2,3})*([.,]0{1,2})?$/.test(text) ? text.replace(/[.,]0{1,2}$|,/g, '') : text;
  const digits = figure.replace(/\D/, '');
  ensure(digits.length > Number(places), 'import_rounded', { field });
  return digits.slice(0, Number(places) + 1);
}

function townOf({ address, town, state, pin }, readTown) {
  const query = [town || address, state, pin].filter(Boolean).join(', ');
  const { certain, named, ofPin } = readTown(query, { exactly: true });
  if (certain) return { place: certain };
  // A village that is not listed lies by its PIN's town.
  if (named.length === 0 && ofPin) return { place: ofPin };
  if (named.length === 0 && !town) return {};
  const likely = named.length > 0 ? [named[0], ofPin, ...named] : readTown(query).places;
  return { offered: [...new Set(likely.filter(Boolean))].slice(0, TOWNS_OFFERED) };
}

function consigneeOf(row, { readTown }) {
  const pin = asDigits(simplify(row.pin), 'pin').replace(' ', '');
  ensure(/^([1-9]\d{5})?$/.test(pin), 'pin_not_understood', { field: 'pin' });
  const withTown = [row.address, `${row.town} ${pin}`.trim()].filter(Boolean).join(', ');
  const consignee = validate(schemas.consigneeSchema, { name: row.name, address: withTown });
  const { place, offered } = townOf({ ...row, pin }, readTown);
  if (offered) {
    const code = offered.length > 0 ? 'town_unclear' : 'unknown_place';
    const refusal = new Refusal(code, { field: 'town', params: { towns: offered } });
    return { ...consignee, fault: refusal.toJSON() };
  }
  return {
    ...consignee,
    address: row.address || !place ? consignee.address : '',
    placeId: place?.id,
  };
}

function transporterOf(row, { ownPhone }) {
  const phone = asDigits(row.phone, 'phone');
  const invitation = validate(inviteSchema, { name: row.name, phone, role: 'transporter' });
  ensure(invitation.phone !== ownPhone, 'own_number', { field: 'phone' });
  const groups = row.groups.split(/[,;|]/).map((name) => name.trim());
  return { ...invitation, groupNames: validate(groupNames, groups.filter(Boolean)) };
}

/** A bare figure is in its heading's unit. With none, no truck carries as little as 100 kg. */
function capacityOf(text, heading) {
  const [unit] =
    /(kgs?|mt|tons?|tonnes?|qtl|quintals?|किलो|टन|क्विंटल)(?=( में)?$)/.exec(heading) ?? [];
  if (!/^[\d.,]+$/.test(simplify(text))) return text;
  return `${text} ${unit ?? (weightMayBeTonnes(text) ? 'mt' : 'kg')}`;
}

export const RECORD_OF_ROW = {
  consignees: consigneeOf,
  products: (row) => validate(schemas.productSchema, row),
  transporters: transporterOf,
  trucks: (row, { headings }) =>
    validate(schemas.truckSchema, {
      ...row,
      capacityKg: capacityOf(row.capacityKg, headings.capacityKg),
    }),
  drivers: (row) => validate(schemas.driverSchema, { ...row, phone: asDigits(row.phone, 'phone') }),
};
