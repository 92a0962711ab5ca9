import { useTranslation } from 'react-i18next';
import { mergeSchema } from '#domain/schemas/directory.js';
import { Button, confirm, FormSheet, Inline, PickerField, Text, toast } from '../../../components';
import { useWrite } from '../../../hooks';
import { addressOf } from './addressOf';

function swap(form) {
  const { keeperId, duplicateId } = form.getValues();
  form.setValue('keeperId', duplicateId);
  form.setValue('duplicateId', keeperId);
}

/** `pair` fills the form with a likely keeper and duplicate. */
export function MergeSheet({ kind, records, pair: [keeper, duplicate], onClose }) {
  const { t } = useTranslation();
  const merge = useWrite('POST', `/${kind}/merge`, {
    onSuccess: ({ name, movedRequests: count }) => toast(t('masters.merge.done', { name, count })),
  });
  const options = records.map((record) => ({
    value: record.id,
    label: record.name,
    hint: addressOf(record),
  }));
  const nameOf = (id) => records.find((record) => record.id === id)?.name;

  async function askThenMerge(ids) {
    const names = { keeper: nameOf(ids.keeperId), duplicate: nameOf(ids.duplicateId) };
    const isSure = await confirm({
      title: t('masters.merge.question', names),
      message: t('masters.merge.warning'),
      confirmLabel: t('masters.merge.confirm'),
      destructive: true,
    });
    return isSure ? merge.send(ids) : false;
  }
  return (
    <FormSheet
      title={t('masters.merge.title')}
      schema={mergeSchema}
      defaults={{ keeperId: keeper?.id ?? '', duplicateId: duplicate?.id ?? '' }}
      submitLabel={t('masters.merge.open')}
      onSubmit={askThenMerge}
      onClose={onClose}
    >
      {(form) => (
        <>
          <Text tone="muted">{t('masters.merge.hint')}</Text>
          <PickerField
            form={form}
            name="keeperId"
            label={t('masters.merge.keeper')}
            options={options}
          />
          <PickerField
            form={form}
            name="duplicateId"
            label={t('masters.merge.duplicate')}
            options={options}
          />
          <Inline>
            <Button
              variant="text"
              icon="swap-vertical"
              label={t('masters.merge.swap')}
              onPress={() => swap(form)}
            />
          </Inline>
        </>
      )}
    </FormSheet>
  );
}
