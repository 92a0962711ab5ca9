import { createContext } from 'react';

/** The user's tabs, each with its `count`. */
export const TabsContext = createContext([]);

export function TabsProvider({ tabs, children }) {
  // A user's tabs never change while this is mounted, so their hooks keep their order.
  const counted = tabs.map((tab) => ({ ...tab, count: tab.useCount?.() }));
  return <TabsContext value={counted}>{children}</TabsContext>;
}

/** As a screen reader says it: 'Jobs (6)'. */
export const labelOfTab = ({ title, count }, t) => (count ? `${t(title)} (${count})` : t(title));
