import { ensure } from '#domain/errors.js';
import { LIMITS } from '#domain/limits.js';
import { isLot } from '#domain/lots.js';
import {
  auctionStartFor,
  DEFAULT_AUCTION_MINUTES,
  isAuction,
  remindAtFor,
} from '#domain/requests.js';
import { completeRequestSchema } from '#domain/schemas/request.js';
import { validate } from '#domain/schemas/validate.js';
import { dayOf } from '#domain/time.js';
import { resolveInvitees, standingGroupIds } from '../directory/index.js';

export async function addInvitees(context, tender, choice) {
  const links = await resolveInvitees(context, choice);
  const added = links.filter((link) => !tender.seats.has(link.transporterCompanyId));
  const field = 'invitedIds';
  const total = tender.seats.size + added.length;
  ensure(total > 0, 'no_invitees', { field });
  ensure(total <= LIMITS.invitees, 'too_many', { field, params: { limit: LIMITS.invitees } });
  const blocked = added.filter(({ status }) => status !== 'active');
  const params = {
    name: blocked.map(({ name }) => name).join(', '),
    ids: blocked.map(({ id }) => id),
  };
  ensure(blocked.length === 0, 'transporter_blocked', { field, params });

  for (const { transporterCompanyId, name } of added) {
    const seat = tender.addSeat(name, { transporterCompanyId, createdAt: context.now });
    tender.tell(seat, 'invited');
  }
}

export function ensureComplete(request) {
  validate(completeRequestSchema, request);
  ensure(!isLot(request) || !isAuction(request), 'one_truck_per_auction', { field: 'truckCount' });
}

export const ensureLoadDateAhead = ({ loadDate }, now) =>
  ensure(loadDate >= dayOf(now), 'load_date_passed', { field: 'loadDate' });

export const ensureDeadlineAhead = ({ deadline }, now) =>
  ensure(deadline > now, 'deadline_passed', { field: 'deadline' });

function auctionTimes({ deadline, auctionMinutes }, now) {
  const minutes = auctionMinutes ?? DEFAULT_AUCTION_MINUTES;
  const auctionStartsAt = auctionStartFor({ deadline, auctionMinutes: minutes }, now);
  const openedAt = auctionStartsAt <= now ? auctionStartsAt : null;
  return { auctionMinutes: minutes, auctionStartsAt, auctionEndsAt: deadline, openedAt };
}

export async function publish(context, tender) {
  const { request } = tender;
  const { now } = context;
  ensureComplete(request);
  ensureDeadlineAhead(request, now);
  ensureLoadDateAhead(request, now);

  // A group deleted since the draft was saved is no reason to refuse it.
  const groupIds = await standingGroupIds(context, request.draftGroupIds);
  const choice = { invitedIds: request.draftInvitedIds, groupIds };
  tender.changeRequest(
    {
      state: 'open',
      publishedAt: now,
      remindAt: remindAtFor(request.deadline, now),
      draftInvitedIds: [],
      draftGroupIds: [],
      ...(isAuction(request) ? auctionTimes(request, now) : { auctionMinutes: null }),
    },
    'request.published',
  );
  await addInvitees(context, tender, choice);
}
