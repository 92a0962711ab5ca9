import { inboxRoutes } from './routes.js';

export { countUnread, findNewestSeq } from './inbox.sql.js';

export const routes = [...inboxRoutes];
