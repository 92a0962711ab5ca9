import { can } from '#domain/access.js';
import { insertPriceViews } from './priceViews.sql.js';

/**
 * Passes a record through its view, and notes the first time that each request's prices reach
 * someone on the shipper's side. The views fill `looks`, so a list or a file counts as a screen does.
 */
export async function show({ db, clock }, view, viewer, record) {
  if (!viewer || !can(viewer, 'readPayments')) return view(viewer, record);
  const looks = new Set();
  const shown = await view({ ...viewer, looks }, record);
  if (looks.size > 0) await insertPriceViews(db, viewer.id, [...looks], clock.now());
  return shown;
}
