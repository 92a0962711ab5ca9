import { useTranslation } from 'react-i18next';
import { Button, confirm } from '../../components';
import { useWrite } from '../../hooks';
import { toastFailure } from './toastFailure';

/** Asks the `question`, then deletes the record at `path`. */
export function DeleteButton({ path, label, question, hint, confirmLabel, onDeleted }) {
  const { t } = useTranslation();
  const remove = useWrite('DELETE', path, { onSuccess: onDeleted, onError: toastFailure });
  async function ask() {
    const isSure = await confirm({
      title: question,
      message: hint,
      confirmLabel: confirmLabel ?? t('common.delete'),
      destructive: true,
    });
    if (isSure) remove.send();
  }
  return (
    <Button
      variant="text"
      tone="red"
      label={label ?? t('common.delete')}
      busy={remove.isPending}
      onPress={ask}
    />
  );
}
