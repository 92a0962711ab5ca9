import { create } from 'zustand';

/** How many notifications the bell shows. */
export const useUnread = create(() => ({ count: 0 }));
