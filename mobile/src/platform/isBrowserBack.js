/** A phone's back button goes to the open sheet by itself. */
export const isBrowserBack = () => false;
