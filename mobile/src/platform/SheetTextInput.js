import { BottomSheetTextInput, useBottomSheet } from '@gorhom/bottom-sheet';
import { useEffect, useImperativeHandle, useRef, useState } from 'react';
import { useAnimatedReaction } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

const ALMOST_OPEN = -0.01;

/**
 * `autoFocus` waits until the sheet has opened. Before that, Android shows no keyboard for a window
 * that lacks the focus, and on iOS a stacked sheet's window dismisses it.
 */
export function SheetTextInput({ ref, autoFocus, ...props }) {
  const input = useRef(null);
  const { animatedIndex } = useBottomSheet();
  const [hasOpened, setHasOpened] = useState(false);
  useImperativeHandle(ref, () => input.current, []);
  useAnimatedReaction(
    () => animatedIndex.get() > ALMOST_OPEN,
    (isOpen, wasOpen) => {
      if (autoFocus && isOpen && !wasOpen) scheduleOnRN(setHasOpened, true);
    },
  );
  useEffect(() => {
    if (hasOpened) input.current.focus();
  }, [hasOpened]);
  return <BottomSheetTextInput ref={input} {...props} />;
}
