import { create } from 'zustand';

/** `isLive` is true only while events are arriving and the screen has caught up with them. */
export const useConnection = create(() => ({ isLive: false }));

export const useIsLive = () => useConnection(({ isLive }) => isLive);
