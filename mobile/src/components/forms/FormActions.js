import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { errorText } from '../../format';
import { Button } from '../basics/Button';
import { Notice } from '../display/Notice';
import { failureOf, WHOLE_FORM } from './useSchemaForm';

const MOST_LINES = 6;

function ChangedMeanwhile({ differences }) {
  const { t } = useTranslation();
  const lines = differences.map(([label, text]) => `${label}: ${text || '—'}`);
  return (
    <Notice
      tone="amber"
      title={t('common.changedMeanwhile')}
      text={lines.join('\n')}
      lines={MOST_LINES}
    />
  );
}

/**
 * A failure that belongs to no field, such as a save that got no answer. On a `long` form it also
 * points to fields in error, which may be out of view.
 */
export function FormNotice({ form, long = false }) {
  const { t } = useTranslation();
  const { errors } = useFormState({ control: form.control });
  const failure = failureOf(errors[WHOLE_FORM]);
  if (failure?.params?.differences) return <ChangedMeanwhile {...failure.params} />;
  if (failure) return <Notice tone="red" text={errorText(failure)} />;
  if (long && Object.keys(errors).length > 0)
    return <Notice tone="red" text={t('common.checkFields')} />;
  return null;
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
