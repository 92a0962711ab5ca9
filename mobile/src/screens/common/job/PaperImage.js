import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet } from 'react-native';
import { IconDisc, PictureViewer, Stack, Touchable } from '../../../components';
import { radius, space, useTheme } from '../../../theme';

/** A tap opens it full screen. `small` is for a preview beside a form. */
export function PaperImage({ uri, label, small }) {
  const { t } = useTranslation();
  const [isFull, setIsFull] = useState(false);
  const ground = { backgroundColor: useTheme().colors.card };
  return (
    <>
      <Touchable aria-label={t('papers.enlarge', { label })} onPress={() => setIsFull(true)}>
        <Image
          source={{ uri }}
          resizeMode="contain"
          style={[styles.image, small ? styles.small : styles.large, ground]}
        />
        <Stack style={styles.corner}>
          <IconDisc name="arrow-expand" size={36} />
        </Stack>
      </Touchable>
      {isFull && <PictureViewer uri={uri} title={label} onClose={() => setIsFull(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  image: { width: '100%', borderRadius: radius.card },
  small: { aspectRatio: 2.4 },
  large: { aspectRatio: 1.4 },
  corner: { position: 'absolute', right: space.sm, bottom: space.sm },
});
