// An installed app has all its screens.
export {};
