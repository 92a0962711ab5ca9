import { createContext, useMemo } from 'react';

/** The user's tabs, each with its `count`. */
export const TabsContext = createContext([]);

export function TabsProvider({ tabs, children }) {
  // A user's tabs never change while this is mounted, so their hooks keep their order.
  const counts = tabs.map((tab) => tab.useCount?.() ?? 0).join();
  // A hook may change often with the same count, and every tab would be drawn again each time.
  const counted = useMemo(
    () => tabs.map((tab, index) => ({ ...tab, count: Number(counts.split(',')[index]) })),
    [tabs, counts],
  );
  return <TabsContext value={counted}>{children}</TabsContext>;
}

/** As a screen reader says it: 'Jobs (6)'. */
export const labelOfTab = ({ title, count }, t) => (count ? `${t(title)} (${count})` : t(title));
