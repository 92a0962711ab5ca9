export { unreadOf } from './inbox.js';
export { findNewestSeq } from './inbox.sql.js';
export { isBudgetSpent, mayMessage } from './budget.js';
export { isKnownNumber } from './budget.sql.js';
export { createCourier } from './courier.js';
export { callGateway } from './gateway.js';
export { dropSeen, findReach, forgetMessages } from './messages.sql.js';
export { messageOf } from './texts.js';
export { routes } from './routes.js';
