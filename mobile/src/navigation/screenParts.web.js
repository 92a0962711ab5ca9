// The page brings a transporter's Jobs. This runs before the rest of the page's script, so that any
// other first screen is on its way meanwhile.
import { storedSession } from '../platform/sessionVault.web';

export const PARTS = {
  auth: () => import(/* webpackChunkName: "auth" */ '../screens/auth'),
  common: () => import(/* webpackChunkName: "common" */ '../screens/common'),
  shipper: () => import(/* webpackChunkName: "shipper" */ '../screens/shipper'),
  transporter: () => import(/* webpackChunkName: "transporter" */ '../screens/transporter'),
  request: () =>
    import(/* webpackChunkName: "request" */ '../screens/transporter/RequestScreen').then(
      ({ RequestScreen }) => ({ Request: RequestScreen }),
    ),
};

function partToOpen(role, path) {
  if (!role) return 'auth';
  if (role !== 'transporter') return 'shipper';
  if (path.startsWith('/requests/')) return 'request';
  return ['/', '/jobs'].includes(path) ? null : 'transporter';
}

// Kept fonts take none of the signal, and text that is laid out before they come is laid out twice.
if (navigator.serviceWorker?.controller)
  document.fonts.forEach((font) => font.load().catch(() => {}));

export const firstPart = (async () => {
  const part = partToOpen(storedSession()?.user.role, location.pathname);
  await PARTS[part]?.();
  return part;
  // The screen itself says what went wrong.
})().catch(() => null);
