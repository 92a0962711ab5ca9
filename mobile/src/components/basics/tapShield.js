import { useEffect } from 'react';
import { View } from 'react-native';
import { create } from 'zustand';

const DOUBLE_TAP_MS = 500;
const SIZE = 64;

const useLastTap = create(() => ({ spot: null }));

/** Takes a press event. One made by a keyboard or a screen reader has no spot to shield. */
export function shieldSpotOf(event) {
  const { pageX, pageY } = event?.nativeEvent ?? {};
  if (pageX && pageY)
    useLastTap.setState({ spot: { left: pageX - SIZE / 2, top: pageY - SIZE / 2 } });
}

/**
 * Swallows the second half of a double tap. The first half often puts another button under the
 * thumb: "Award" in the sheet that it opened, or "Reached" in place of "Loaded".
 */
export function TapShield() {
  const { spot } = useLastTap();
  useEffect(() => {
    if (!spot) return undefined;
    const timer = setTimeout(() => useLastTap.setState({ spot: null }), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, [spot]);
  if (!spot) return null;
  return (
    <View
      collapsable={false}
      style={{ position: 'absolute', width: SIZE, height: SIZE, ...spot }}
    />
  );
}
