import { quoteRoutes } from './routes.js';
import { historyRoutes } from './historyRoutes.js';

export { backOut, confirmJob, endAward, runningJob, takeBackAward } from './awards.js';
export { runAutoBids } from './autoBids.js';
export { invitationFactsOf } from './invitationFacts.js';
export { awardTruck, awardTrucks, withSpares } from './lots.js';
export { findLotJobs } from './lots.sql.js';
export { NOT_DECLINED, declineOf, markSeen, noteRequestChanged } from './quotes.js';

export const routes = [...quoteRoutes, ...historyRoutes];
