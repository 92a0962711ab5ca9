import { createContext, useContext } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsWide } from '../../theme';
import { Button } from '../basics/Button';
import { Input } from '../controls/Input';
import { Inline } from '../layout/Stack';
import { Field } from './Field';
import { useField } from './useSchemaForm';

/** What Enter does in a field, at a desk. On a phone that key only puts the keyboard away. */
export const EnterContext = createContext(undefined);

/** Takes Input's props too. `remedy` is a way out of an error, shown in place of "Use 50,000". */
export function TextField({ form, name, label, hideLabel, hint, grow, remedy, ...input }) {
  const { t } = useTranslation();
  const { value, onChange, onBlur, ref, error } = useField(form, name);
  const onEnter = useContext(EnterContext);
  const isWide = useIsWide();
  const suggestion = error?.params?.suggestion;
  const offer = suggestion ? (
    <Inline>
      <Button
        variant="tonal"
        label={t('common.useSuggestion', { suggestion })}
        onPress={() => onChange(suggestion)}
      />
    </Inline>
  ) : null;
  return (
    <Field
      label={hideLabel ? null : label}
      hint={hint}
      error={error}
      remedy={remedy ?? offer}
      grow={grow}
    >
      <Input
        ref={ref}
        label={label}
        value={String(value ?? '')}
        invalid={Boolean(error)}
        onChangeText={onChange}
        onBlur={onBlur}
        onSubmitEditing={isWide ? onEnter : undefined}
        {...input}
      />
    </Field>
  );
}
