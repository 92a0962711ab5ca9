import { useTranslation } from 'react-i18next';
import { formatRupees } from '#domain/money.js';
import { Notice } from '../../../components';
import { errorText } from '../../../format';

function noticeOf({ sending, received, unconfirmed, unsent, failure }, t) {
  const say = (key, total, other) =>
    t(`invitation.sent.${key}`, {
      total: formatRupees(total),
      other: other && formatRupees(other),
    });
  if (sending) return { icon: 'send-outline', title: say('sending', sending) };
  if (unsent && unconfirmed) {
    const title = say('afterUnconfirmed', unsent, unconfirmed);
    return { tone: 'red', title, text: t('invitation.sent.firstMayHaveArrived') };
  }
  if (unsent && received) {
    const text = failure.code === 'quoting_closed' ? errorText(failure) : null;
    return { tone: 'red', title: say('afterReceived', unsent, received), text };
  }
  if (unsent) return { tone: 'red', title: say('notSent', unsent), text: errorText(failure) };
  if (unconfirmed) {
    const text = t('invitation.sent.mayHaveArrived');
    return { tone: 'amber', title: say('unconfirmed', unconfirmed), text };
  }
  return { tone: 'good', title: say('received', received) };
}

/** Says what became of a quote, from `sender.news`. `onRetry(quote)` gives it a button. */
export function SendNotice({ news, onRetry }) {
  const { t } = useTranslation();
  if (!news) return null;
  const retry = news.retry &&
    onRetry && { label: t('common.retry'), onPress: () => onRetry(news.retry) };
  return <Notice {...noticeOf(news, t)} action={retry} />;
}
