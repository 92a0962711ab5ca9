import { can } from '#domain/access.js';
import ROUTES from '../../mobile/src/navigation/routes.json' with { type: 'json' };

/** `{name, path}` of every registered screen that this user may open. */
export const registeredScreens = (user) =>
  Object.values(ROUTES)
    .flat()
    .filter(({ permission }) => can(user, permission));
