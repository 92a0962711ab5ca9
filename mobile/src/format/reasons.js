import { i18n, LANGUAGE_OPTIONS } from '../locales';

const ONE_TAP_GROUPS = [
  'money.undoReasons',
  'papers.reasons',
  'ranking.award.reasons',
  'ranking.setAside.reasons',
  'requests.cancelSheet.reasons',
  'requests.takeBackSheet.reasons',
  'trip.backOut.reasons',
  'trip.correct.reasons',
  'trip.delay.reasons',
];

const keysBySentence = (group, lng) =>
  Object.entries(i18n.t(group, { lng, returnObjects: true })).map(([name, sentence]) => [
    sentence,
    `${group}.${name}`,
  ]);

const KEY_OF_SENTENCE = new Map(
  ONE_TAP_GROUPS.flatMap((group) =>
    LANGUAGE_OPTIONS.flatMap(({ value }) => keysBySentence(group, value)),
  ),
);

/** Who sent a status or a paper. */
export const formatSender = (name, { isByDriver }) =>
  isByDriver ? i18n.t('trip.byDriver', { name }) : name;

/** A delay's one-tap reason, which everyone sees, and the typed note if the reader was sent it. */
export function formatDelay({ reason, note }) {
  const label = reason === 'other' ? 'inbox.declineReasons.other' : `trip.delay.reasons.${reason}`;
  return formatReason(note) || (reason ? i18n.t(label) : undefined);
}

/** A reason is free text. The one-tap ones are shown in the reader's language, whoever tapped them. */
export const formatReason = (text) =>
  KEY_OF_SENTENCE.has(text) ? i18n.t(KEY_OF_SENTENCE.get(text)) : text;

export const formatCancelCause = (cause) =>
  cause && i18n.t(`requests.cancelSheet.reasons.${cause}`);
