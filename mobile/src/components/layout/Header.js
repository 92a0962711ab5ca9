import { NavigationContext, NavigationRouteContext } from '@react-navigation/native';
import { useContext } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { column, PaneContext, space, useListColumn, useTheme } from '../../theme';
import { IconButton } from '../basics/IconButton';
import { InkContext, Text } from '../basics/Text';
import { Inline } from './Stack';

// The header never scrolls away, so in large text it must leave room for the screen.
const WORDS = { lines: 2, maxFontSizeMultiplier: 1.4 };

/** A way back for every screen that lies on top of another in a stack. */
function useGoBack() {
  const navigation = useContext(NavigationContext);
  const route = useContext(NavigationRouteContext);
  const state = navigation?.getState();
  const isPushed = state?.type === 'stack' && state.routes[0].key !== route.key;
  // Back would close the record, which has a button of its own.
  const isBeside = useContext(PaneContext) === 'beside';
  return isPushed && !isBeside ? navigation.goBack : null;
}

export function Header({ title, subtitle, right, hero, overList }) {
  const listColumn = useListColumn();
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { top } = useSafeAreaInsets();
  const back = useGoBack();
  const topLevelVariant = hero ? 'hero' : 'title';
  const ground = {
    backgroundColor: hero ? colors.hero : colors.card,
    borderColor: hero ? colors.hero : colors.border,
  };
  return (
    <View style={[styles.header, ground, { paddingTop: top }]}>
      <InkContext value={hero ? colors.onHero : null}>
        <Inline
          gap="xs"
          style={[
            overList ? listColumn : column,
            styles.bar,
            back && styles.barWithBack,
            hero && styles.band,
          ]}
        >
          {back && <IconButton icon="arrow-left" label={t('common.back')} onPress={back} />}
          <View style={styles.titles}>
            <Text role="heading" variant={back ? 'heading' : topLevelVariant} {...WORDS}>
              {title}
            </Text>
            {subtitle ? (
              <Text variant={hero ? 'body' : 'meta'} tone="muted" {...WORDS}>
                {subtitle}
              </Text>
            ) : null}
          </View>
          {right ? (
            <Inline gap="none" style={styles.right}>
              {right}
            </Inline>
          ) : null}
        </Inline>
      </InkContext>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { borderBottomWidth: 1 },
  bar: {
    minHeight: 64,
    paddingVertical: space.xs,
    paddingLeft: space.lg,
    paddingRight: space.sm,
  },
  barWithBack: { minHeight: 56, paddingLeft: space.xs },
  band: { paddingVertical: space.lg },
  titles: { flex: 1 },
  right: { maxWidth: '50%' },
});
