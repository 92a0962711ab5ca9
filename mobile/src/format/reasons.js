import { i18n, SENTENCES } from '../locales';

/** `[sentence, key]` for each one-tap reason: those in any group named `reasons` or `…Reasons`. */
const oneTapReasonsIn = (group, path) =>
  Object.entries(group).flatMap(([name, inner]) => {
    const key = [...path, name];
    if (typeof inner !== 'string') return oneTapReasonsIn(inner, key);
    return /reasons$/i.test(path.at(-1)) ? [[inner, key.join('.')]] : [];
  });

// Made at its first use, since it reads every sentence.
let keysOfSentences;

/** Who sent a status or a paper. */
export const formatSender = (name, { isByDriver }) =>
  isByDriver ? i18n.t('trip.byDriver', { name }) : name;

/** A delay's one-tap reason, which everyone sees, and the typed note if the reader was sent it. */
export function formatDelay({ reason, note }) {
  const label = reason === 'other' ? 'inbox.declineReasons.other' : `trip.delay.reasons.${reason}`;
  return formatReason(note) || (reason ? i18n.t(label) : undefined);
}

/** A reason is free text. The one-tap ones are shown in the reader's language, whoever tapped them. */
export function formatReason(text) {
  if (!text) return text;
  keysOfSentences ??= new Map(Object.values(SENTENCES).flatMap((all) => oneTapReasonsIn(all, [])));
  return keysOfSentences.has(text) ? i18n.t(keysOfSentences.get(text)) : text;
}

export const formatCancelCause = (cause) =>
  cause && i18n.t(`requests.cancelSheet.reasons.${cause}`);
