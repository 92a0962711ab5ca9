import { can, isShipper, isTransporter } from '#domain/access.js';

// Nothing leaves the server unless a view names it. Replies, socket events, notifications, audit
// entries and exports all pass through the views in this folder.

export const everyone = () => true;
export const shipperSide = isShipper;
export const transporterSide = isTransporter;
/** Leaves out a dispatcher, who gets no amount and nothing of the bidding. */
export const pricedTransporterSide = (viewer) => can(viewer, 'quote');
export const priceAccess = (viewer) => can(viewer, 'seePrices');
export const pricedShipperSide = (viewer) => can(viewer, 'readPayments');

/** For typed words, which may hold a price: whoever wrote them, named in `authorField`, has them too. */
export const orAuthor = (rule, authorField) => (viewer, record) =>
  rule(viewer, record) || record[authorField] === viewer.id;

const fieldOf = (word) => ({ name: word.replace('₹', ''), isAmount: word.startsWith('₹') });

/**
 * Makes a view, `(viewer, record) => what they may see`, from groups of `[rule, fields, nested]`:
 * who may read them, the names of plain fields, and the views of fields that hold records.
 * A view takes a list of records as well as one.
 *
 * A field marked `₹` is an amount. Showing one counts as a look at the prices of the record's
 * `requestId`, or else of the enclosing record's. Other fields take their type from fieldTypes.js.
 */
export function allow(...declared) {
  const groups = declared.map(([rule, fields, nested = {}]) => ({
    rule,
    fields: fields.split(/\s+/).filter(Boolean).map(fieldOf),
    nested: Object.entries(nested),
  }));

  function view(viewer, record, enclosingId) {
    if (record === null || record === undefined) return record;
    if (Array.isArray(record)) return record.map((item) => view(viewer, item, enclosingId));
    const requestId = record.requestId ?? enclosingId;
    const shown = {};
    for (const { rule, fields, nested } of groups) {
      if (!rule(viewer, record)) continue;
      for (const { name, isAmount } of fields) {
        if (record[name] === undefined) continue;
        shown[name] = record[name];
        if (isAmount && viewer?.looks && requestId && Number(record[name]))
          viewer.looks.add(requestId);
      }
      for (const [name, inner] of nested) {
        if (record[name] !== undefined) shown[name] = inner(viewer, record[name], requestId);
      }
    }
    return shown;
  }
  return Object.assign(view, { groups });
}

/** The same view, of each record as `prepare(record, viewer)` gives it. */
export function after(prepare, view) {
  function prepared(viewer, record, enclosingId) {
    if (Array.isArray(record)) return record.map((item) => prepared(viewer, item, enclosingId));
    return view(viewer, record && prepare(record, viewer), enclosingId);
  }
  return Object.assign(prepared, { groups: view.groups });
}

export const open = (fields, nested) => allow([everyone, fields, nested]);
export const priced = (fields, nested) => allow([priceAccess, fields, nested]);

/** A page of records, with any further groups for what comes beside it. */
export const listOf = (itemView, ...groups) =>
  allow([everyone, 'nextCursor count unreadCount unreadIds', { items: itemView }], ...groups);

export const done = open('');
