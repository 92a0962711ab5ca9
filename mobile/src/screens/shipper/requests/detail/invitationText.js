import { formatDay, formatInstant, formatLoad, formatRoute } from '../../../../format';

/** It may be forwarded to anyone, so it holds no amounts, terms or free text that might name one. */
export const invitationText = (request, t) =>
  t('requests.invitation', {
    shipper: request.shipperName,
    number: request.number,
    route: formatRoute(request),
    load: formatLoad(request),
    day: formatDay(request.loadDate),
    time: formatInstant(request.closesAt),
    link: request.link,
  });
