import { useContext } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { GestureRoot } from '../../platform/GestureRoot';
import { ModalWindow } from '../../platform/ModalWindow';
import { useSurvivesAccessChange } from '../../state/typing';
import { space, useTheme } from '../../theme';
import { IconButton } from '../basics/IconButton';
import { InkContext, Text } from '../basics/Text';
import { Inline, Stack } from '../layout/Stack';
import { confirmDiscard, useIsAsking } from './confirm';
import { InSheetContext } from './InSheetContext';
import { Overlays, useIsTopWindow } from './Overlays';
import { SheetPanel } from './SheetPanel';
import { useBrowserBack } from './useBrowserBack';

function Title({ title, close }) {
  const { t } = useTranslation();
  return (
    <Inline style={styles.title}>
      <Text role="heading" aria-level={2} variant="section" lines={3} grow>
        {title}
      </Text>
      <IconButton icon="close" label={t('common.close')} onPress={close} />
    </Inline>
  );
}

function SheetWindow({ title, onClose, dirty = false, tall = false, footer, children }) {
  const { colors } = useTheme();
  useSurvivesAccessChange(dirty);
  const { bottom } = useSafeAreaInsets();
  const isTop = useIsTopWindow();
  const isInSheet = useContext(InSheetContext);
  const isAsking = useIsAsking();
  // A phone hides a covered window from screen readers by itself.
  const isCoveredOnWeb = Platform.OS === 'web' && (!isTop || isAsking);

  async function close() {
    if (!dirty || (await confirmDiscard())) onClose();
  }
  useBrowserBack(() => isTop && close());

  return (
    <ModalWindow label={title} hidden={isCoveredOnWeb} stacked={isInSheet} onRequestClose={close}>
      <GestureRoot style={[styles.fill, { backgroundColor: colors.scrim }]}>
        <View
          onStartShouldSetResponder={() => true}
          onResponderRelease={close}
          style={StyleSheet.absoluteFill}
        />
        <InSheetContext value>
          <SheetPanel
            tall={tall}
            onSwipeAway={dirty ? undefined : onClose}
            heading={<Title title={title} close={close} />}
            footer={
              footer ? (
                <Stack gap="sm" style={[styles.footer, { paddingBottom: bottom + space.md }]}>
                  {footer}
                </Stack>
              ) : null
            }
          >
            <Stack style={[styles.content, { paddingBottom: space.md + (footer ? 0 : bottom) }]}>
              {children}
            </Stack>
          </SheetPanel>
        </InSheetContext>
        {isTop && <Overlays overSheet />}
      </GestureRoot>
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
  title: { paddingTop: space.xs, paddingLeft: space.lg, paddingRight: space.xs },
  content: { paddingHorizontal: space.lg, paddingTop: space.xs },
  footer: { paddingHorizontal: space.lg, paddingTop: space.sm },
});
