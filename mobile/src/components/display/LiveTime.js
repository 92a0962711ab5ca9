import { useTranslation } from 'react-i18next';
import { MINUTE, msBetween, SECOND } from '#domain/time.js';
import { formatAge, formatDuration } from '../../format';
import { useNow } from '../../hooks';
import { serverNow } from '../../state/serverClock';

// Both give bare words: put them inside a Text, or in a slot that takes text. Their
// ticking re-renders nothing else.

/** '2 h 10 min left'. `sentence` is another key that takes `duration`; `ended` shows at zero. */
export function TimeLeft({ until, sentence = 'common.timeLeft', ended }) {
  const { t } = useTranslation();
  const isNear = msBetween(serverNow(), until) < 5 * MINUTE;
  const left = msBetween(useNow((isNear ? 1 : 10) * SECOND), until);
  return left > 0 ? t(sentence, { duration: formatDuration(left) }) : (ended ?? t('common.timeUp'));
}

/** '5 min ago' */
export function Age({ since }) {
  useTranslation();
  return formatAge(since, useNow(15 * SECOND));
}
