import { useTranslation } from 'react-i18next';
import { Notice } from '../../../components';
import { formatInstant } from '../../../format';
import { useIsLive } from '../../../hooks';
import { WAITING_LOOK } from '../../common/job/looks';
import { useSending } from '../../common/job/useSending';

/** Says whether a status or paper has reached the server. Takes a Notice's `title` and `action`. */
export function Receipt({ record, ...notice }) {
  const { t } = useTranslation();
  const { text } = useSending(record);
  const isLive = useIsLive();
  if (record.waiting) {
    return <Notice {...WAITING_LOOK} text={isLive ? text : t('outbox.noSignal')} {...notice} />;
  }
  const received = record.receivedAt
    ? t('common.received', { time: formatInstant(record.receivedAt) })
    : t('papers.received');
  return <Notice tone="good" text={received} {...notice} />;
}
