import { Refusal } from '#domain/errors.js';

/** The refusal carries the record as it is now, through the route's view, for the form to show. */
export const changedMeanwhile = ({ action, viewer }, record) =>
  new Refusal('changed_meanwhile', { params: { current: action.view(viewer, record) } });

/**
 * Refuses an edit that names another revision than the record's. Otherwise gives `{ revision }`,
 * to store with the edit. `record` is as the route would answer with it.
 */
export function nextRevision(context, record) {
  const { revision = record.revision } = context.input;
  if (revision !== record.revision) throw changedMeanwhile(context, record);
  return { revision: revision + 1 };
}
