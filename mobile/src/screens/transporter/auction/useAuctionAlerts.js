import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';
import { formatTime } from '../../../format';
import { vibrate } from '../../../platform/haptics';

/** Lets a bidder who is not looking feel a lost place or an extension. */
export function useAuctionAlerts({ myRank, closesAt }) {
  const { t } = useTranslation();
  const last = useRef({ myRank, closesAt });
  useEffect(() => {
    const before = last.current;
    last.current = { myRank, closesAt };
    const isExtended = closesAt > before.closesAt;
    if (isExtended || (before.myRank && myRank > before.myRank)) vibrate('warning');
    if (isExtended) {
      const time = formatTime(closesAt);
      AccessibilityInfo.announceForAccessibility(t('auction.extended', { time }));
    }
  }, [myRank, closesAt, t]);
}
