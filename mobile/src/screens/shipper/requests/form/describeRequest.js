import { formatRupees } from '#domain/money.js';
import { hasTerms, isAuction } from '#domain/requests.js';
import { MINUTE } from '#domain/time.js';
import {
  dotted,
  formatDay,
  formatDuration,
  formatInstant,
  formatTerms,
  formatTown,
  formatTruckType,
  formatWeight,
} from '../../../../format';

function addressOf(place) {
  const town = place && formatTown(place);
  return place?.text.includes(town) ? place.text : dotted(place?.text, town);
}

/** The request by the form's labels, from which a colleague's changes are shown. */
export function describeRequest(request, t) {
  const { weightKg, loadDate, expectedDelivery, terms } = request;
  const { mode, auctionMinutes, minStep, deadline } = request;
  return {
    [t('requests.one')]: t(request.publishedAt ? 'requestForm.isPublished' : 'requests.notSent'),
    [t('requestForm.pickup')]: addressOf(request.pickup),
    [t('requestForm.consignee')]: request.consigneeName,
    [t('requestForm.drop')]: addressOf(request.drop),
    [t('requestForm.product')]: request.productName,
    [t('requestForm.weight')]: weightKg && formatWeight(weightKg),
    [t('load.truckType')]: formatTruckType(request.truckType),
    [t('requestForm.truckCount')]: `${request.truckCount}`,
    [t('load.loadDate')]: loadDate && formatDay(loadDate),
    [t('requestForm.expectedDelivery')]: expectedDelivery && formatInstant(expectedDelivery),
    [t('requestForm.mode')]: mode && t(`requests.modes.${mode}`),
    [t('requestForm.auctionDuration')]:
      isAuction(request) && auctionMinutes && formatDuration(auctionMinutes * MINUTE),
    [t('requestForm.minStep')]: isAuction(request) && minStep && formatRupees(minStep),
    [t('requestForm.deadline')]: deadline && formatInstant(deadline),
    [t('load.payment')]: hasTerms(request) ? formatTerms(terms) : null,
    [t('load.paymentNote')]: terms?.note,
    [t('load.instructions')]: request.instructions,
    [t('transporters.transporters.title')]: `${request.invitedIds.length}`,
    [t('transporters.groups.title')]: `${request.groupIds.length}`,
  };
}
