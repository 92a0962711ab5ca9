import { inboxRoutes } from './routes.js';

export { unreadOf } from './inbox.js';
export { findNewestSeq } from './inbox.sql.js';
export { isBudgetSpent, mayMessage } from './budget.js';
export { isKnownNumber } from './budget.sql.js';

export const routes = [...inboxRoutes];
