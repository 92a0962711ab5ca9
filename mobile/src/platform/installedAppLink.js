/** This is the installed app. */
export const installedAppLink = () => null;
