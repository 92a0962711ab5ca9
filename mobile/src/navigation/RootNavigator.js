import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { LanguageScreen } from '../screens/auth/LanguageScreen';
import { accessKeyOf, useUser } from '../state/session';
import { useSettings } from '../state/settings';
import { useHeldKey } from '../state/typing';
import { column, useIsWide, useTheme } from '../theme';
import { SignedInNavigator } from './SignedInNavigator';
import { SignedOutNavigator } from './SignedOutNavigator';

function Stage() {
  const user = useUser();
  const heldKey = useHeldKey();
  const language = useSettings((settings) => settings.language);
  if (!language) return <LanguageScreen />;
  if (!user) return <SignedOutNavigator />;
  return <SignedInNavigator key={heldKey ?? accessKeyOf(user)} user={user} />;
}

export function RootNavigator() {
  const { colors } = useTheme();
  const hasEdges = useWindowDimensions().width > column.maxWidth;
  const isSignedIn = Boolean(useUser());
  const isDesk = useIsWide() && isSignedIn;
  return (
    <View
      role="main"
      style={[
        styles.fill,
        !isDesk && [column, hasEdges && styles.edges],
        { borderColor: colors.border },
      ]}
    >
      <Stage />
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  edges: { borderLeftWidth: 1, borderRightWidth: 1 },
});
