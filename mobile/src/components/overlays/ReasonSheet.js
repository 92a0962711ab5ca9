import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { LIMITS } from '#domain/limits.js';
import { Button } from '../basics/Button';
import { Text } from '../basics/Text';
import { Input } from '../controls/Input';
import { FailureNotice } from '../display/FailureNotice';
import { Field } from '../forms/Field';
import { Stack } from '../layout/Stack';
import { Sheet } from './Sheet';

const IN_OWN_WORDS = { needsNote: true };

/**
 * Asks why. A tap on one of `reasons` (`{value, label, icon, needsNote}`) sends it at once, unless
 * it needs a note; with no reasons there is only the note. `onSubmit` gets `{reason, note, text}`,
 * where `text` is the note or else the label. If it throws, the sheet stays and says why.
 */
export function ReasonSheet({
  title,
  message,
  reasons = [],
  submitLabel,
  destructive,
  onSubmit,
  onClose,
  children,
}) {
  const { t } = useTranslation();
  const [chosen, setChosen] = useState(reasons.length === 0 ? IN_OWN_WORDS : null);
  const [note, setNote] = useState('');
  const [{ busy, failure, noteError }, setAttempt] = useState({});

  async function send(reason) {
    const typed = reason.needsNote ? note.trim() : '';
    if (reason.needsNote && !typed) return setAttempt({ noteError: { code: 'required' } });
    setAttempt({ busy: true });
    try {
      await onSubmit({
        reason: reason.value,
        note: typed || undefined,
        text: typed || reason.label,
      });
      onClose();
    } catch (error) {
      setAttempt({ failure: error });
    }
  }
  function choose(reason) {
    setChosen(reason);
    if (!reason.needsNote) send(reason);
  }

  const label = t('common.reason');
  const footer = (failure || chosen?.needsNote) && (
    <>
      <FailureNotice failure={failure} />
      {chosen.needsNote && (
        <Button
          label={submitLabel ?? t('common.send')}
          tone={destructive ? 'red' : 'primary'}
          busy={busy}
          onPress={() => send(chosen)}
        />
      )}
    </>
  );
  return (
    <Sheet title={title} dirty={note.trim() !== ''} footer={footer} onClose={onClose}>
      {message ? <Text tone="muted">{message}</Text> : null}
      {children}
      {reasons.length > 0 && (
        <Stack gap="sm">
          {reasons.map((reason) => {
            const isChosen = reason.label === chosen?.label;
            return (
              <Button
                key={reason.label}
                variant={isChosen ? 'outlined' : 'tonal'}
                icon={reason.icon}
                label={reason.label}
                disabled={busy}
                busy={busy && isChosen && !reason.needsNote}
                onPress={() => choose(reason)}
              />
            );
          })}
        </Stack>
      )}
      {chosen?.needsNote && (
        <Field label={label} error={noteError}>
          <Input
            autoFocus
            kind="note"
            label={label}
            maxLength={LIMITS.noteLength}
            invalid={Boolean(noteError)}
            value={note}
            onChangeText={setNote}
          />
        </Field>
      )}
    </Sheet>
  );
}
