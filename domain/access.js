// Who may do what. The server enforces this policy; the app asks it what to show.

const isDirector = (user) => user.role === 'director';
export const isTransporter = (user) => user.role === 'transporter';
export const isShipper = (user) => isDirector(user) || user.role === 'staff';
const isFounder = (user) => isTransporter(user) && user.isFounder === true;
const hasPriceAccess = (user) =>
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
  seePrices: anyOf(hasPriceAccess, isTransporter),

  watchShipments: isShipper,
  manageTransporters: isShipper,
  manageMasters: isShipper,
  readAudit: isShipper,
  readAnalytics: isShipper,
  readPayments: hasPriceAccess,

  manageRequests: isDirector,
  award: isDirector,
  correctTrips: isDirector,
  managePayments: isDirector,
  manageAccess: isDirector,
  seePriceViewers: isDirector,

  readTeam: anyOf(isDirector, isTransporter),
  manageTeam: anyOf(isDirector, isFounder),
  renameCompany: anyOf(isDirector, isFounder),
  invite: anyOf(isShipper, isFounder),
  undoTripStatus: anyOf(isDirector, isTransporter),
  readStatements: anyOf(hasPriceAccess, isTransporter),

  quote: isTransporter,
  runTrips: isTransporter,
  manageFleet: isTransporter,
  readEarnings: isTransporter,
  joinShippers: isTransporter,
};

export const can = (user, permission) => POLICY[permission](user);

/** For a shipper a `transporter` invitation links another company; otherwise it adds to the team. */
export function canInvite(user, role) {
  if (isTransporter(user)) return role === 'transporter' && can(user, 'manageTeam');
  return can(user, role === 'staff' ? 'manageTeam' : 'manageTransporters');
}

/** The user who opened a transporter's account cannot be removed from it. */
export const isPermanent = isFounder;

/** A Director always sees prices, and so does a transporter. */
export const needsPriceGrant = (member) => member.role === 'staff';

export const isLastDirector = (member, team) =>
  isDirector(member) && team.filter(isDirector).length === 1;

export const canOpenPaper = (user, paper) =>
  (!paper.showsPrice || can(user, 'seePrices')) && !(paper.removed && isTransporter(user));

export const canRemovePaper = (user, paper) =>
  !paper.removed && (isShipper(user) || paper.uploaderCompanyId === user.companyId);

/** The mark keeps a paper from a shipper's Staff, so a transporter changes only its own papers'. */
export const canMarkPaper = (user, paper) =>
  canRemovePaper(user, paper) && (paper.uploadedBy === user.id || can(user, 'seePrices'));
