import { APP_LINK_PATHS } from '#domain/appLinks.js';

/** On a phone's browser, the link that opens this page in the installed app. */
export function installedAppLink() {
  const { pathname } = window.location;
  const isOffered =
    /Android|iPhone|iPad/.test(navigator.userAgent) &&
    APP_LINK_PATHS.some((path) => pathname.startsWith(path));
  return isOffered ? `freightbidding:/${pathname}` : null;
}
