import { useTranslation } from 'react-i18next';
import { useOutbox } from '../../../services/outbox/entries';

/** How far a waiting record has gone: a `share` from 0 to 1, and the same in words. */
export function useSending({ id, waiting }) {
  const { t } = useTranslation();
  const share = useOutbox((outbox) => outbox.progress[id] ?? 0);
  const percent = Math.floor(100 * share);
  const why = t(waiting?.isHeld ? 'outbox.noRoom' : 'outbox.waiting');
  return { share, text: share > 0 ? t('papers.sending', { percent }) : why };
}
