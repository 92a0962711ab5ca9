import { useSyncExternalStore } from 'react';
import { openingLink } from '../../platform/openingLink';

/** The invitation code in the link that the user came by, if there is one. */
export function useLinkedInvite() {
  const link = useSyncExternalStore(openingLink.watch, openingLink.read);
  return link?.match(/\/join\/([\w-]+)/)?.[1];
}
