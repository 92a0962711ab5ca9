import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { createContext, useContext, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, useWindowDimensions, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ModalWindow } from '../../platform/ModalWindow';
import { useSurvivesAccessChange } from '../../state/typing';
import { column, radius, space, useTheme } from '../../theme';
import { IconButton } from '../basics/IconButton';
import { InkContext, Text } from '../basics/Text';
import { Inline, Stack } from '../layout/Stack';
import { confirmDiscard, useIsAsking } from './confirm';
import { InSheetContext } from './InSheetContext';
import { Overlays, useIsTopWindow } from './Overlays';
import { useBrowserBack } from './useBrowserBack';

const TALL = ['100%'];
const OPENING = { duration: 200 };

// The library remounts its handle when the component changes, so that is fixed and reads this.
const HandleContext = createContext(null);

function Background({ style }) {
  return <View style={[style, styles.background, { backgroundColor: useTheme().colors.raised }]} />;
}

function Handle() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { title, close } = useContext(HandleContext);
  return (
    <View style={styles.handle}>
      <View style={[styles.grip, { backgroundColor: colors.border }]} />
      <Inline style={styles.title}>
        <Text role="heading" aria-level={2} variant="section" lines={3} grow>
          {title}
        </Text>
        <IconButton icon="close" label={t('common.close')} onPress={close} />
      </Inline>
    </View>
  );
}

function SheetWindow({ title, onClose, dirty = false, tall = false, footer, children }) {
  const { colors } = useTheme();
  const { top, bottom } = useSafeAreaInsets();
  const { width } = useWindowDimensions();
  const [footerHeight, setFooterHeight] = useState(0);
  useSurvivesAccessChange(dirty);
  const isTop = useIsTopWindow();
  const isInSheet = useContext(InSheetContext);
  const isAsking = useIsAsking();
  // A phone hides a covered window from screen readers by itself.
  const isCoveredOnWeb = Platform.OS === 'web' && (!isTop || isAsking);

  async function close() {
    if (!dirty || (await confirmDiscard())) onClose();
  }
  useBrowserBack(() => isTop && close());
  const onFooterLayout = (event) => setFooterHeight(event.nativeEvent.layout.height);

  return (
    <ModalWindow label={title} hidden={isCoveredOnWeb} stacked={isInSheet} onRequestClose={close}>
      <GestureHandlerRootView style={[styles.fill, { backgroundColor: colors.scrim }]}>
        <View
          onStartShouldSetResponder={() => true}
          onResponderRelease={close}
          style={StyleSheet.absoluteFill}
        />
        <HandleContext value={{ title, close }}>
          <InSheetContext value>
            <BottomSheet
              accessible={false}
              accessibilityRole={null}
              accessibilityLabel={null}
              animationConfigs={OPENING}
              topInset={top + space.xl}
              snapPoints={tall ? TALL : undefined}
              enableDynamicSizing={!tall}
              enablePanDownToClose={!dirty}
              enableContentPanningGesture={false}
              // Room to overdrag lets a browser scroll the whole sheet towards a focused field.
              overDragResistanceFactor={0}
              keyboardBlurBehavior="restore"
              containerStyle={{ marginHorizontal: Math.max(0, width - column.maxWidth) / 2 }}
              backgroundComponent={Background}
              handleComponent={Handle}

              onClose={onClose}
            >
              <View style={styles.fill}>
                <BottomSheetScrollView
                  tabIndex={0}
                  style={{ outlineColor: colors.border }}
                  keyboardShouldPersistTaps="handled"
                >
                  <Stack
                    style={[
                      styles.content,
                      { paddingBottom: space.md + (footer ? footerHeight : bottom) },
                    ]}
                  >
                    {children}
                  </Stack>
                </BottomSheetScrollView>
                {footer ? (
                  <Stack
                    gap="sm"
                    onLayout={onFooterLayout}
                    style={[
                      styles.footer,
                      { backgroundColor: colors.raised, paddingBottom: bottom + space.md },
                    ]}
                  >
                    {footer}
                  </Stack>
                ) : null}
              </View>
            </BottomSheet>
          </InSheetContext>
        </HandleContext>
        {isTop && <Overlays overSheet />}
      </GestureHandlerRootView>
    </ModalWindow>
  );
}

/**
 * A bottom sheet as tall as its content, or `tall` for a list that changes. With `dirty` it asks
 * before it closes. It is open for as long as it is mounted.
 */
export const Sheet = (sheet) => (
  <InkContext value={null}>
    <SheetWindow {...sheet} />
  </InkContext>
);

const styles = StyleSheet.create({
  fill: { flex: 1 },
  background: {
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    pointerEvents: 'none',
  },
  handle: { paddingTop: space.sm, paddingLeft: space.lg, paddingRight: space.xs },
  title: { paddingTop: space.xs },
  grip: { alignSelf: 'center', width: 36, height: 4, borderRadius: radius.pill },
  content: { paddingHorizontal: space.lg, paddingTop: space.xs },
  footer: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    paddingHorizontal: space.lg,
    paddingTop: space.sm,
  },
});
