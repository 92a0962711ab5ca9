import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { errorText } from '../../format';
import { Button } from '../basics/Button';
import { Notice } from '../display/Notice';
import { WHOLE_FORM } from './useSchemaForm';

/** A failure that belongs to no field, such as a save that got no answer. */
export function FormNotice({ form }) {
  const error = useFormState({ control: form.control }).errors[WHOLE_FORM];
  return error ? <Notice tone="red" text={errorText(error)} /> : null;
}

export function SubmitButton({ form, onSubmit, label, ...button }) {
  const { t } = useTranslation();
  const { isSubmitting } = useFormState({ control: form.control });
  return (
    <Button
      label={label ?? t('common.save')}
      busy={isSubmitting}
      onPress={form.submit(onSubmit)}
      {...button}
    />
  );
}
