// A browser keeps nothing of a photo for a page that was closed.
export const RecoveredPhoto = () => null;
