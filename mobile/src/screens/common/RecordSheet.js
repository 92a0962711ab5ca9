import { useTranslation } from 'react-i18next';
import { FormSheet } from '../../components';
import { useWrite } from '../../hooks';
import { DeleteButton } from './DeleteButton';

/**
 * Edits a `record` that has an id, and otherwise adds one to the list at `path`, starting from what
 * `record` holds. `words` is the group of its titles, `add` and `edit`. `valuesOf` and `describe`
 * are as in forms/edits.js, and `deletion` is DeleteButton's props.
 */
export function RecordSheet({ path, words, record, body, onSaved, deletion, ...form }) {
  const { t } = useTranslation();
  const { valuesOf, describe, ...sheet } = form;
  const isSaved = Boolean(record.id);
  const ownPath = isSaved ? `${path}/${record.id}` : path;
  const save = useWrite(isSaved ? 'PUT' : 'POST', ownPath, { body, onSuccess: onSaved });
  const remove = deletion && (
    <DeleteButton path={ownPath} onDeleted={sheet.onClose} {...deletion} />
  );
  return (
    <FormSheet
      title={t(`${words}.${isSaved ? 'edit' : 'add'}`)}
      defaults={valuesOf(record)}
      edits={{ record: isSaved ? record : undefined, valuesOf, describe }}
      actions={isSaved && remove}
      onSubmit={save.send}
      {...sheet}
    />
  );
}
