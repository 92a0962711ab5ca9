import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, Platform, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ModalWindow } from '../../platform/ModalWindow';
import { space, useTheme } from '../../theme';
import { IconButton } from '../basics/IconButton';
import { Text } from '../basics/Text';
import { Inline } from '../layout/Stack';
import { Overlays, useIsTopWindow } from './Overlays';
import { useBrowserBack } from './useBrowserBack';
import { gripOf, MOST_SCALE, WHOLE, zoomed } from './zoom';

const STEP = 2;

/** A picture over the whole screen. Two fingers or the buttons zoom it, and one finger moves it. */
export function PictureViewer({ uri, title, onClose }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { top } = useSafeAreaInsets();
  const frame = useWindowDimensions();
  const isTop = useIsTopWindow();
  const [view, setView] = useState(WHOLE);
  const grip = useRef(null);
  useBrowserBack(onClose);

  const zoomBy = (factor, from, to) => setView((now) => zoomed(now, frame, factor, from, to));
  function takeGrip({ nativeEvent: { touches } }) {
    grip.current = touches.length > 0 ? gripOf(touches, frame) : null;
  }
  function follow(event) {
    const from = grip.current;
    takeGrip(event);
    const to = grip.current;
    if (from && to) zoomBy(from.spread && to.spread ? to.spread / from.spread : 1, from, to);
  }

  const transform = [{ translateX: view.x }, { translateY: view.y }, { scale: view.scale }];
  return (
    <ModalWindow label={title} stacked onRequestClose={onClose}>
      <View
        testID="picture"
        style={[styles.frame, { backgroundColor: colors.card }]}
        onStartShouldSetResponder={() => true}
        onResponderStart={takeGrip}
        onResponderEnd={takeGrip}
        onResponderMove={follow}
      >
        <Image
          accessible
          aria-label={title}
          source={{ uri }}
          resizeMode="contain"
          // Android would otherwise keep only as many dots as the screen has.
          resizeMethod="scale"
          style={[styles.picture, { transform }]}
        />
      </View>
      <Inline gap="none" style={[styles.bar, { paddingTop: top, backgroundColor: colors.raised }]}>
        <Text role="heading" aria-level={2} variant="heading" grow>
          {title}
        </Text>
        <IconButton
          icon="magnify-minus-outline"
          label={t('common.zoomOut')}
          disabled={view.scale === 1}
          onPress={() => zoomBy(1 / STEP)}
        />
        <IconButton
          icon="magnify-plus-outline"
          label={t('common.zoomIn')}
          disabled={view.scale === MOST_SCALE}
          onPress={() => zoomBy(STEP)}
        />
        <IconButton icon="close" label={t('common.close')} onPress={onClose} />
      </Inline>
      {isTop && <Overlays overSheet />}
    </ModalWindow>
  );
}

const styles = StyleSheet.create({
  frame: {
    flex: 1,
    overflow: 'hidden',
    // A browser would zoom and scroll its page by the same fingers.
    ...Platform.select({ web: { touchAction: 'none', userSelect: 'none', cursor: 'grab' } }),
  },
  picture: { width: '100%', height: '100%' },
  bar: { position: 'absolute', left: 0, right: 0, paddingLeft: space.lg, paddingRight: space.xs },
});
