import { useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { create } from 'zustand';
import { SECOND } from '#domain/time.js';
import { onAccessChange } from '../../state/session';
import { column, radius, space, useTheme } from '../../theme';
import { Notice } from '../display/Notice';

const ABOVE_TABS = 76;

const useToast = create(() => ({ shown: null, footerTop: 0 }));
const hide = () => useToast.setState({ shown: null });

// It may hold an amount.
onAccessChange(hide);

/** A passing message. Options: `tone`, `icon`, `action: {label, onPress}`. Gives a way to end it. */
export function toast(text, { tone = 'good', icon, action } = {}) {
  useToast.setState({ shown: { text, tone, icon, action } });
  AccessibilityInfo.announceForAccessibility(text);
  return () => useToast.getState().shown?.text === text && hide();
}

/** Keeps toasts off a pinned footer that reaches this high, until the returned function is called. */
export function keepToastsAbove(footerTop) {
  useToast.setState({ footerTop });
  return () => useToast.setState({ footerTop: 0 });
}

export function Toast({ atTop }) {
  const { shown, footerTop } = useToast();
  const { top, bottom } = useSafeAreaInsets();
  const { tones, elevation } = useTheme();

  useEffect(() => {
    if (!shown) return undefined;
    const timer = setTimeout(hide, (shown.action ? 8 : 4) * SECOND);
    return () => clearTimeout(timer);
  }, [shown]);
  if (!shown) return null;

  const { action, ...notice } = shown;
  function act() {
    hide();
    action.onPress();
  }
  return (
    <View
      style={[
        styles.layer,
        atTop
          ? { top: top + space.sm }
          : { bottom: bottom + Math.max(ABOVE_TABS, footerTop + space.sm) },
        action ? styles.onlyToastTakesTaps : styles.takesNoTaps,
      ]}
    >
      <View style={[styles.toast, elevation, { borderColor: tones[shown.tone].color }]}>
        <Notice {...notice} action={action && { label: action.label, onPress: act }} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  layer: { position: 'absolute', left: space.lg, right: space.lg },
  onlyToastTakesTaps: { pointerEvents: 'box-none' },
  takesNoTaps: { pointerEvents: 'none' },
  toast: { ...column, borderWidth: 1, borderRadius: radius.card + 1 },
});
