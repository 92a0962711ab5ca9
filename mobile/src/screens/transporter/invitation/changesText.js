/** 'Changed: weight, load date' */
export const changesText = (changed, t) =>
  t('inbox.changes', { changes: changed.map((name) => t(`inbox.changed.${name}`)).join(', ') });
