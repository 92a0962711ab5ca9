/** Only a web page can be reloaded or closed in the middle of a form. */
export function askBeforeReload() {}
