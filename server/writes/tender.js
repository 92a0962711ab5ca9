import { MESSAGE_KINDS } from '#domain/notifications.js';
import { outcomeOf } from '#domain/outcome.js';
import { isLive, nextDueAt } from '#domain/requests.js';
import { ongoingOf, tasksOf } from '#domain/tasks.js';
import { awardsOf, rankedQuotes } from '#domain/tender.js';
import { announceAuction } from './auctionNews.js';

const townOf = ({ town, townHi }) => ({ town, townHi });
const companyOf = (seat) => seat.invitation.transporterCompanyId;
const taskKey = (tasks) => tasks.map((task) => task.type + task.paperKind + task.dueAt).join();

/**
 * A locked tender (see domain/tender.js) that services change. It notes what they touch, so that
 * `finish` can bring outcomes and tasks up to date and tell each side, and no service has to.
 */
export class EditableTender {
  #unit;
  #before;
  #stale = new Set();
  #toRefresh = new Set();
  #isOneOfMany;

  /** `isOneOfMany`: it holds one transporter's seat alone, and its write tells each side once. */
  constructor(unit, { request, seats, awards, autoBids = [], isOneOfMany = false }) {
    this.#unit = unit;
    this.#isOneOfMany = isOneOfMany;
    this.request = request;
    this.seats = seats;
    this.awards = awards;
    this.autoBids = autoBids;
    this.#before = {
      state: request.state,
      quotes: isLive(request) ? rankedQuotes(this) : [],
      endsAt: request.auctionEndsAt,
    };
  }

  seatOf({ transporterCompanyId }) {
    return this.seats.get(transporterCompanyId);
  }

  /** The `audit` argument for a change on this request. */
  entry(action, seat) {
    if (!action) return undefined;
    const { id: requestId, companyId } = this.request;
    return { action, subject: seat?.transporterName, companyId, requestId };
  }

  /** `quietly` leaves the phones alone, for changes that have an event of their own. */
  changeRequest(patch, action, { quietly = false } = {}) {
    const dueAt = nextDueAt({ ...this.request, ...patch });
    this.#unit.change('requests', this.request, { ...patch, dueAt }, this.entry(action));
    if (!quietly) this.#toRefresh.add(this.request.companyId);
    for (const seat of this.seats.values()) this.#touch(seat, quietly);
  }

  addSeat(transporterName, values) {
    const seat = { transporterName, quote: null };
    const row = {
      requestId: this.request.id,
      shipperCompanyId: this.request.companyId,
      isLeftOut: false,
      changed: [],
      comparisons: [],
      outcome: 'open',
      tasks: [],
      ongoing: null,
      ...values,
    };
    seat.invitation = this.#unit.create('invitations', row, this.entry('invitation.sent', seat));
    this.seats.set(companyOf(seat), seat);
    this.#touch(seat);
    return seat;
  }

  /** Adds a row that concerns one transporter: its award, a payment, a trip status, a paper. */
  create(table, seat, values, action) {
    this.#touch(seat);
    const row = { requestId: this.request.id, ...values };
    return this.#unit.create(table, row, this.entry(action, seat));
  }

  change(table, seat, row, patch, action) {
    this.#touch(seat);
    return this.#unit.change(table, row, patch, this.entry(action, seat));
  }

  changeQuote(seat, patch, action) {
    return this.change('quotes', seat, seat.quote, patch, action);
  }

  changeInvitation(seat, patch, action) {
    return this.change('invitations', seat, seat.invitation, patch, action);
  }

  /** Bookkeeping on an invitation that neither side is told of. */
  notePrivately(seat, patch) {
    this.#touch(seat, true);
    this.#unit.change('invitations', seat.invitation, patch);
  }

  /** Has the shipper and one transporter look again. */
  refresh(seat) {
    this.#touch(seat);
  }

  changeAward(award, patch, action) {
    return this.change('awards', this.seatOf(award), award, patch, action);
  }

  /** A bid in a live auction reaches phones as `rank.updated`, so that none has to fetch again. */
  replaceQuote(seat, values, action) {
    const { request } = this;
    const { quote: previous } = seat;
    if (previous) {
      const status = previous.status === 'active' ? 'replaced' : previous.status;
      this.#unit.change('quotes', previous, { status, isLatest: false });
    }
    this.#unit.change('requests', request, { lastTurn: values.turn });
    const truckCount = values.truckCount ?? previous?.truckCount ?? 1;
    const row = {
      requestId: request.id,
      transporterCompanyId: companyOf(seat),
      ...values,
      truckCount,
      isLatest: true,
    };
    seat.quote = this.#unit.create('quotes', row, this.entry(action, seat));
    const isSameSender = previous?.status === 'replaced' && previous.createdBy === values.createdBy;
    this.#touch(seat, isLive(request) && isSameSender);
    return seat.quote;
  }

  tell(seat, type, params) {
    if (seat.invitation.isLeftOut && type !== 'quote_voided') return;
    const { id: requestId, companyId, shipperName } = this.request;
    const readerId = companyOf(seat);
    const { id } = this.#notify(readerId, type, { companyName: shipperName, ...params });
    const kind = MESSAGE_KINDS[type];
    if (kind) this.#unit.queueMessage({ kind, companyId, readerId, requestId, notificationId: id });
  }

  tellShipper(type, seat, params) {
    this.#notify(this.request.companyId, type, { companyName: seat?.transporterName, ...params });
  }

  /** Sends an event to the shipper and to the given transporters. */
  emit(event, seats = []) {
    const to = [this.request.companyId, ...seats.map(companyOf)];
    this.#unit.emit(to, { requestId: this.request.id, ...event });
  }

  finish() {
    if (this.#isOneOfMany) return this.#stale.forEach((seat) => this.#updateStanding(seat));
    if (this.#stale.size === 0 && this.#toRefresh.size === 0) return;
    const { request } = this;
    const quotes = rankedQuotes(this);
    // It moves only while live. Before, it would tell how busy rivals are; after, how the trip goes.
    const isBidding = isLive(request) || isLive({ ...request, state: this.#before.state });
    const version = isBidding ? request.version + 1 : request.version;
    this.#unit.change('requests', request, { quoteCount: quotes.length, version });
    for (const seat of this.#stale) this.#updateStanding(seat);
    announceAuction(this, { before: this.#before, quotes, now: this.#unit.now });
    for (const companyId of this.#toRefresh) {
      this.#unit.signal(companyId, 'request.changed', { requestId: request.id });
    }
  }

  #touch(seat, quietly = false) {
    if (seat) this.#stale.add(seat);
    if (quietly) return;
    this.#toRefresh.add(this.request.companyId);
    if (seat) this.#toRefresh.add(companyOf(seat));
  }

  #notify(companyId, type, params) {
    const { id, number, pickup, drop } = this.request;
    const about = { number, pickup: townOf(pickup), drop: townOf(drop), ...params };
    return this.#unit.notify(companyId, type, about, id);
  }

  #updateStanding(seat) {
    const { invitation } = seat;
    const award = awardsOf(this, companyOf(seat)).at(-1);
    const outcome = outcomeOf(this.request, seat, award);
    const tasks = tasksOf(this.request, seat, award);
    const ongoing = ongoingOf(this.request, seat, award);
    const isDecided = outcome === 'won' || outcome === 'lost';
    const decidedRoute = isDecided ? this.request.routeKey : null;
    const decidedRate = isDecided ? seat.quote.ratePerTonne : null;
    const standing = { outcome, ongoing, decidedRoute, decidedRate };
    const isSame =
      Object.keys(standing).every((name) => standing[name] === (invitation[name] ?? null)) &&
      taskKey(tasks) === taskKey(invitation.tasks);
    if (!isSame) this.#unit.change('invitations', invitation, { ...standing, tasks });
  }
}
