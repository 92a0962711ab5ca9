import { useContext, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, Platform, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Count, Icon, Text, Touchable } from '../components';
import { useFontScale } from '../platform/textSize';
import { useTheme } from '../theme';
import { labelOfTab, TabsContext } from './TabsContext';

const BAR_WITHOUT_LABEL = 40;
const LABEL_HEIGHT = 20;
// Four labels share the width, so they cannot grow as far as other text.
const MOST_FONT_SCALE = 1.2;
// VoiceOver does not say that a `tab` can be pressed.
const ROLE = Platform.OS === 'ios' ? 'button' : 'tab';

export function useTabBarHeight() {
  const labelHeight = LABEL_HEIGHT * Math.min(useFontScale(), MOST_FONT_SCALE);
  return BAR_WITHOUT_LABEL + labelHeight + useSafeAreaInsets().bottom;
}

function useIsKeyboardUp() {
  const [isUp, setUp] = useState(false);
  useEffect(() => {
    const shown = Keyboard.addListener('keyboardDidShow', () => setUp(true));
    const hidden = Keyboard.addListener('keyboardDidHide', () => setUp(false));
    return () => [shown, hidden].forEach((listener) => listener.remove());
  }, []);
  return isUp;
}

// The count follows the label, so that a tab is read in the same order as it is named: 'Jobs (6)'.
function TabButton({ tab, isCurrent, onPress }) {
  const { t } = useTranslation();
  const tone = isCurrent ? 'primary' : 'muted';
  return (
    <Touchable
      role={ROLE}
      aria-label={labelOfTab(tab, t)}
      aria-selected={isCurrent}
      onPress={onPress}
      style={styles.tab}
    >
      <Icon name={tab.icon} size={24} tone={tone} />
      <Text
        variant="meta"
        tone={tone}
        bold={isCurrent}
        lines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={MOST_FONT_SCALE}
        style={styles.label}
      >
        {t(tab.title)}
      </Text>
      {tab.count > 0 && <Count count={tab.count} style={styles.count} />}
    </Touchable>
  );
}

export function TabBar({ state, navigation }) {
  const tabs = useContext(TabsContext);
  const { colors } = useTheme();
  const { left, right } = useSafeAreaInsets();
  const frame = {
    height: useTabBarHeight(),
    paddingHorizontal: Math.max(left, right),
    backgroundColor: colors.raised,
    borderColor: colors.border,
  };
  if (useIsKeyboardUp()) return null;
  return (
    <View role="tablist" style={[styles.bar, frame]}>
      {tabs.map((tab, index) => (
        <TabButton
          key={tab.name}
          tab={tab}
          isCurrent={index === state.index}
          onPress={() => navigation.navigate(tab.name)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', borderTopWidth: 1 },
  tab: { flex: 1, alignItems: 'center', gap: 2, paddingTop: 7, paddingHorizontal: 2 },
  label: { flexShrink: 0 },
  count: { top: 3, left: '50%', marginLeft: 6 },
});
