import { useTranslation } from 'react-i18next';
import { Notice } from '../../../components';
import { dotted, errorText, formatInstant, formatRequestName } from '../../../format';
import { dropEntry, isWaiting, useOutbox } from '../../../services/outbox/entries';
import { WAITING_LOOK } from './looks';

function Refused({ entry, namesJob }) {
  const { t } = useTranslation();
  const { status, kind, at } = entry.body;
  const what = t(status ? `trip.status.${status}` : `papers.kinds.${kind}`);
  const title = t(entry.isTakenBack ? 'outbox.notTakenBack' : 'outbox.refused', {
    what,
    time: formatInstant(at),
  });
  return (
    <Notice
      tone="red"
      title={namesJob ? dotted(formatRequestName(entry), title) : title}
      text={errorText(entry.refusal)}
      action={{ label: t('outbox.drop'), onPress: () => dropEntry(entry) }}
    />
  );
}

/** What the server refused of one request. With no `requestId`: of all, and how much still waits. */
export function UnsentNotices({ requestId }) {
  const { t } = useTranslation();
  const entries = useOutbox((outbox) => outbox.entries);
  const refused = entries.filter(
    (one) => one.refusal && (!requestId || one.requestId === requestId),
  );
  const count = requestId ? 0 : entries.filter(isWaiting).length;
  return (
    <>
      {refused.map((entry) => (
        <Refused key={entry.id} entry={entry} namesJob={!requestId} />
      ))}
      {count > 0 && (
        <Notice {...WAITING_LOOK} title={t('outbox.count', { count })} text={t('outbox.hint')} />
      )}
    </>
  );
}
