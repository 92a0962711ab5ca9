/** A browser hands over no photo that was taken while the page was closed. */
export const RecoveredPhoto = () => null;
