/** How the links that people are sent begin. A driver's link is not among them: it needs no app. */
export const APP_LINK_PATHS = ['/join/', '/requests/', '/jobs'];
