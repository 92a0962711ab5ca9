/** Whether the code now running answers the browser's back button. */
export const isBrowserBack = () => window.event?.type === 'popstate';
