/** An installed app has its files already. */
export function keepAppOffline() {}
