import { topicOf } from '#domain/notifications.js';
import { formatPhone } from '#domain/formatPhone.js';
import { dotted, formatRoute } from '../format';
import { i18n } from '../locales';

function pathOf({ requestId, params: { transferId, billId, transporterId } }) {
  if (transferId) return `/transfers/${transferId}`;
  if (billId) return `/bills/${billId}`;
  if (transporterId) return `/new-transfer/${transporterId}`;
  return requestId ? `/requests/${requestId}` : '/transporters';
}

/**
 * A notification as `{id, title, body, path, topicId}`. It holds no amount or reason, so a locked screen
 * may show it.
 */
export function messageOf(notification) {
  const { id, type, requestId, params } = notification;
  const { companyName, actorName, number, phone, status, quoteCount } = params;
  const title = i18n.t(`inbox.titles.${type}`, {
    context: status,
    count: quoteCount,
    replace: { companyName, actorName, count: quoteCount, phone: phone && formatPhone(phone) },
  });
  const body = requestId ? dotted(formatRoute(params), `#${number}`, companyName) : '';
  return { id, title, body, path: pathOf(notification), topicId: topicOf(notification) };
}
