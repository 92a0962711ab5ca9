import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { createContext, useContext, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { column, radius, space, useTheme } from '../../theme';

const TALL = ['100%'];
const OPENING = { duration: 200 };

// The library remounts its handle when the component changes, so that is fixed and reads this.
const HeadingContext = createContext(null);

function Background({ style }) {
  return <View style={[style, styles.background, { backgroundColor: useTheme().colors.raised }]} />;
}

function Handle() {
  return (
    <View>
      <View style={[styles.grip, { backgroundColor: useTheme().colors.border }]} />
      {useContext(HeadingContext)}
    </View>
  );
}

/** A sheet's frame on a phone. It can be swiped away while it has `onSwipeAway`. */
export function SheetPanel({ heading, footer, tall, onSwipeAway, children }) {
  const { colors } = useTheme();
  const { top } = useSafeAreaInsets();
  const { width } = useWindowDimensions();
  const [footerHeight, setFooterHeight] = useState(0);
  return (
    <HeadingContext value={heading}>
      <BottomSheet
        accessible={false}
        accessibilityRole={null}
        accessibilityLabel={null}
        animationConfigs={OPENING}
        topInset={top + space.xl}
        snapPoints={tall ? TALL : undefined}
        enableDynamicSizing={!tall}
        enablePanDownToClose={Boolean(onSwipeAway)}
        enableContentPanningGesture={false}
        overDragResistanceFactor={0}
        keyboardBlurBehavior="restore"
        containerStyle={{ marginHorizontal: Math.max(0, width - column.maxWidth) / 2 }}
        backgroundComponent={Background}
        handleComponent={Handle}
        onClose={onSwipeAway}
      >
        <View style={styles.fill}>
          <BottomSheetScrollView keyboardShouldPersistTaps="handled">
            <View style={{ paddingBottom: footer ? footerHeight : 0 }}>{children}</View>
          </BottomSheetScrollView>
          {footer && (
            <View
              onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
              style={[styles.footer, { backgroundColor: colors.raised }]}
            >
              {footer}
            </View>
          )}
        </View>
      </BottomSheet>
    </HeadingContext>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  background: {
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    pointerEvents: 'none',
  },
  grip: {
    alignSelf: 'center',
    width: 36,
    height: 4,
    marginTop: space.sm,
    borderRadius: radius.pill,
  },
  footer: { position: 'absolute', left: 0, right: 0, bottom: 0 },
});
