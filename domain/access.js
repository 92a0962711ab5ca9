import { travelsWithTruck } from './papers.js';

import { ensure } from './errors.js';

// Who may do what. The server enforces this policy; the app asks it what to show.

const isDirector = (user) => user.role === 'director';
export const isTransporter = (user) => user.role === 'transporter';
export const isShipper = (user) => isDirector(user) || user.role === 'staff';
/** Not a user: whoever holds the link of one job. */
export const isDriver = (viewer) => viewer.role === 'driver';
const isFounder = (user) => isTransporter(user) && user.isFounder === true;
/** A transporter's colleague without price access: it runs trips, trucks and papers. */
export const isDispatcher = (user) => isTransporter(user) && user.canSeePrices !== true;
const isPricedTransporter = (user) => isTransporter(user) && !isDispatcher(user);
const isPricedShipper = (user) =>
  isDirector(user) || (user.role === 'staff' && user.canSeePrices === true);
const anyOf =
  (...rules) =>
  (user) =>
    rules.some((rule) => rule(user));
const anyone = anyOf(isShipper, isTransporter);

const POLICY = {
  useAccount: anyone,
  readRequests: anyone,
  handlePapers: anyone,
  /** A transporter sees amounts too, but only its own. */
  seePrices: anyOf(isPricedShipper, isPricedTransporter),

  watchShipments: isShipper,
  manageTransporters: isShipper,
  manageMasters: isShipper,
  readAudit: isShipper,
  readAnalytics: isShipper,
  readPayments: isPricedShipper,

  manageRequests: isDirector,
  award: isDirector,
  correctTrips: isDirector,
  managePayments: isDirector,
  changeRoles: isDirector,
  seePriceViewers: isDirector,

  readTeam: anyOf(isDirector, isTransporter),
  manageTeam: anyOf(isDirector, isFounder),
  manageAccess: anyOf(isDirector, isFounder),
  renameCompany: anyOf(isDirector, isFounder),
  handOver: isFounder,
  invite: anyOf(isShipper, isFounder),
  undoTripStatus: anyOf(isDirector, isTransporter),
  /** The account between two companies: its statements, bills, transfers and claims. */
  readStatements: anyOf(isPricedShipper, isPricedTransporter),
  manageBilling: anyOf(isDirector, isPricedTransporter),
  changeBank: anyOf(isDirector, isFounder),

  quote: isPricedTransporter,
  runTrips: isTransporter,
  manageFleet: isTransporter,
  readEarnings: isPricedTransporter,
  billAndClaim: isPricedTransporter,
  joinShippers: isTransporter,

  drive: isDriver,
};

export const can = (user, permission) => POLICY[permission](user);

/** For a shipper a `transporter` invitation links another company; otherwise it adds to the team. */
export function canInvite(user, role) {
  if (isTransporter(user)) return role === 'transporter' && can(user, 'manageTeam');
  return can(user, role === 'staff' ? 'manageTeam' : 'manageTransporters');
}

/** A transporter's founder cannot leave it before handing it over. */
export const isPermanent = isFounder;

/** A Director always sees prices, and so does a transporter's founder. */
export const needsPriceGrant = (member) => !isDirector(member) && !isFounder(member);

export const isLastDirector = (member, team) =>
  isDirector(member) && team.filter(isDirector).length === 1;

export function ensureMayLeave(member, team) {
  ensure(!isLastDirector(member, team), 'last_director');
  ensure(!isPermanent(member), 'founder_stays');
}

/** Without price access, people still open what they uploaded, and a transporter the goods' papers. */
export function canOpenPaper(user, paper) {
  if (isTransporter(user) && paper.removed) return false;
  const isNeededOnTheRoad = isTransporter(user) && travelsWithTruck(paper.kind);
  const isOwn = paper.uploadedBy === user.id;
  return !paper.showsPrice || can(user, 'seePrices') || isOwn || isNeededOnTheRoad;
}

export const canRemovePaper = (user, paper) =>
  !paper.removed &&
  canOpenPaper(user, paper) &&
  (isShipper(user) || paper.uploaderCompanyId === user.companyId);

/** The mark keeps a paper from a shipper's Staff, so a transporter changes only its own papers'. */
export const canMarkPaper = (user, paper) =>
  canRemovePaper(user, paper) && (paper.uploadedBy === user.id || can(user, 'seePrices'));
