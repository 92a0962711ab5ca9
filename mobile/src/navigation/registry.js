import { can } from '#domain/access.js';
import { useJobsTab } from '../screens/transporter/jobs/useJobsTab';
import ROUTES from './routes.json';
import { componentOf } from './screenComponents';

const TABS_OF_ROLE = {
  transporter: ['Jobs', 'Bids', 'Money', 'Profile'],
  director: ['Requests', 'Map', 'Payments', 'More'],
  staff: ['Requests', 'Map', 'Transporters', 'More'],
};

const TAB_COUNTS = { Jobs: useJobsTab };

const SCREENS = Object.entries(ROUTES).flatMap(([side, routes]) =>
  routes.map((route) => ({
    ...route,
    side,
    component: componentOf(side, route.name),
    useCount: TAB_COUNTS[route.name],
  })),
);

/** Sorts the registered screens by how this user reaches them. docs/app.md lists a route's fields. */
export function screensFor(user) {
  const allowed = SCREENS.filter(({ permission }) => can(user, permission));
  const tabs = TABS_OF_ROLE[user.role].flatMap((tab) => allowed.filter(({ name }) => name === tab));
  const stacked = allowed.filter((screen) => !tabs.includes(screen));
  const menu = stacked.filter(({ inMenu }) => inMenu);

  // Roles may share a name or a path, each with its own screen. The user's own then stands for it.
  const forbidden = [];
  for (const screen of SCREENS) {
    const isSame = ({ name, path }) => name === screen.name || path === screen.path;
    if (!allowed.some(isSame) && !forbidden.some(isSame)) forbidden.push(screen);
  }
  const sides = [...new Set(allowed.map(({ side }) => side))];
  return { tabs, stacked, menu, forbidden, sides };
}
