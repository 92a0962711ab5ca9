import { can } from '../../../domain/access.js';
import * as areas from './areas';

const TABS_OF_ROLE = {
  transporter: ['Jobs', 'Bids', 'Money', 'Profile'],
  director: ['Requests', 'Map', 'Payments', 'More'],
  staff: ['Requests', 'Map', 'Transporters', 'More'],
};

const SCREENS = Object.values(areas).flat();

/** Sorts the registered screens by how this user reaches them. docs/app.md lists an entry's fields. */
export function screensFor(user) {
  const allowed = SCREENS.filter(({ permission }) => can(user, permission));
  const tabs = TABS_OF_ROLE[user.role].flatMap((tab) => allowed.filter(({ name }) => name === tab));
  const stacked = allowed.filter((screen) => !tabs.includes(screen));
  const menu = stacked.filter((screen) => screen.menu).sort((a, b) => a.menu - b.menu);

  // Roles may share a name or a path, each with its own screen. The user's own then stands for it.
  const forbidden = [];
  for (const screen of SCREENS) {
    const isSame = ({ name, path }) => name === screen.name || path === screen.path;
    if (!allowed.some(isSame) && !forbidden.some(isSame)) forbidden.push(screen);
  }
  return { tabs, stacked, menu, forbidden };
}
