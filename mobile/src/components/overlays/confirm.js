import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { create } from 'zustand';
import { i18n } from '../../locales';
import { ModalWindow } from '../../platform/ModalWindow';
import { onAccessChange } from '../../state/session';
import { radius, space, useTheme } from '../../theme';
import { Button } from '../basics/Button';
import { TapShield } from '../basics/tapShield';
import { Text } from '../basics/Text';
import { Inline } from '../layout/Stack';
import { DialogPanel } from './DialogPanel';

const useQuestion = create(() => ({ question: null }));

export const useIsAsking = () => useQuestion(({ question }) => Boolean(question));

function answer(value) {
  useQuestion.getState().question?.resolve(value);
  useQuestion.setState({ question: null });
}

// A question may hold amounts, and was put to someone who could see them.
onAccessChange(() => answer(null));

/**
 * Asks `{title, message, confirmLabel, cancelLabel, destructive}`. Resolves to true or false for
 * the two buttons, and to null when the dialog is dismissed without an answer.
 */
export function confirm(question) {
  answer(null);
  return new Promise((resolve) => useQuestion.setState({ question: { ...question, resolve } }));
}

export const confirmDiscard = () =>
  confirm({
    title: i18n.t('common.discard.title'),
    message: i18n.t('common.discard.message'),
    confirmLabel: i18n.t('common.discard.confirm'),
    cancelLabel: i18n.t('common.discard.cancel'),
    destructive: true,
  });

export function ConfirmDialog() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { question } = useQuestion();
  if (!question) return null;

  const { title, message, confirmLabel, cancelLabel, destructive } = question;
  const dismiss = () => answer(null);
  return (
    <ModalWindow stacked label={title} onRequestClose={dismiss}>
      <DialogPanel label={title} style={[styles.dialog, { backgroundColor: colors.raised }]}>
        <ScrollView contentContainerStyle={styles.content}>
          <Text role="heading" aria-level={2} variant="section">
            {title}
          </Text>
          {message ? <Text variant="input">{message}</Text> : null}
          <Inline wrap justify="flex-end" style={styles.actions}>
            <Button
              variant="outlined"
              label={cancelLabel ?? t('common.cancel')}
              onPress={() => answer(false)}
            />
            <Button
              tone={destructive ? 'red' : 'primary'}
              label={confirmLabel ?? t('common.confirm')}
              onPress={() => answer(true)}
            />
          </Inline>
        </ScrollView>
      </DialogPanel>
      <TapShield />
    </ModalWindow>
  );
}

const styles = StyleSheet.create({
  dialog: {
    width: '90%',
    maxWidth: 420,
    maxHeight: '90%',
    alignSelf: 'center',
    borderRadius: radius.sheet,
  },
  content: { padding: space.xl, gap: space.sm },
  actions: { marginTop: space.md },
});
