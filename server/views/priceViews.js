import { can } from '#domain/access.js';
import { merged } from '../merged.js';
import { insertPriceViews } from './priceViews.sql.js';

// An export can show thousands, and no quote should wait for them all.
const LOOKS_PER_WRITE = 500;

/**
 * Passes a record through its view, and notes the first time that each request's prices reach
 * someone on the shipper's side. The views fill `looks`, so a list or a file counts as a screen does.
 */
export async function show({ db, clock }, view, viewer, record) {
  if (!viewer || !can(viewer, 'readPayments')) return view(viewer, record);
  const looks = new Set();
  const shown = await view(merged(viewer, { looks }), record);
  const requestIds = [...looks];
  while (requestIds.length > 0) {
    await insertPriceViews(db, viewer.id, requestIds.splice(0, LOOKS_PER_WRITE), clock.now());
  }
  return shown;
}
