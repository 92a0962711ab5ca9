import { can, isShipper, isTransporter } from '#domain/access.js';

// Nothing leaves the server unless a view names it. Replies, socket events, notifications, audit
// entries and exports all pass through the views in this folder.

export const everyone = () => true;
export const shipperSide = isShipper;
export const transporterSide = isTransporter;
export const priceAccess = (viewer) => can(viewer, 'seePrices');
export const pricedShipperSide = (viewer) => can(viewer, 'readPayments');

/**
 * Makes a view, `(viewer, record) => what they may see`, from groups of `[rule, fields, nested]`:
 * who may read them, the names of plain fields, and the views of fields that hold records.
 * A view takes a list of records as well as one.
 */
export function allow(...groups) {
  const compiled = groups.map(([rule, fields, nested = {}]) => ({
    rule,
    fields: fields.split(/\s+/).filter(Boolean),
    nested: Object.entries(nested),
  }));

  return function view(viewer, record) {
    if (record === null || record === undefined) return record;
    if (Array.isArray(record)) return record.map((item) => view(viewer, item));
    const shown = {};
    for (const { rule, fields, nested } of compiled) {
      if (!rule(viewer, record)) continue;
      for (const field of fields) {
        if (record[field] !== undefined) shown[field] = record[field];
      }
      for (const [field, inner] of nested) {
        if (record[field] !== undefined) shown[field] = inner(viewer, record[field]);
      }
    }
    return shown;
  };
}

export const open = (fields, nested) => allow([everyone, fields, nested]);

/** A page of records, with any further groups for what comes beside it. */
export const listOf = (itemView, ...groups) =>
  allow([everyone, 'nextCursor count unreadCount', { items: itemView }], ...groups);

export const done = open('');
