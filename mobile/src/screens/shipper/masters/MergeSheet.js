import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { addressTakenOver } from '#domain/consignees.js';
import { mergeSchema } from '#domain/schemas/directory.js';
import { Button, confirm, FormSheet, Inline, Text, toast } from '../../../components';
import { useWrite } from '../../../hooks';
import { addressOf, LISTS, nameAmong } from '../directory/lists';
import { RecordPicker } from '../directory/RecordPicker';

function swap(form) {
  const { keeperId, duplicateId } = form.getValues();
  form.setValue('keeperId', duplicateId);
  form.setValue('duplicateId', keeperId);
}

function MergedField({ form, name, ...picker }) {
  const id = useWatch({ control: form.control, name });
  const record = picker.first.find((one) => one.id === id);
  return <RecordPicker form={form} name={name} hint={record && addressOf(record)} {...picker} />;
}

/** Says which address the merged consignee will have, if either has one. */
function addressNote(keeper, duplicate, t) {
  const takesOver = Object.keys(addressTakenOver(keeper, duplicate)).length > 0;
  const kept = takesOver
    ? { address: keeper.address || duplicate.address, place: keeper.place ?? duplicate.place }
    : keeper;
  return addressOf(kept) && t('masters.merge.address', { address: addressOf(kept) });
}

/** `pair` fills the form with a likely keeper and duplicate. `page` is the list's first. */
export function MergeSheet({ kind, page, pair, onClose }) {
  const { t } = useTranslation();
  const [picked, setPicked] = useState(pair);
  const merge = useWrite('POST', `/${kind}/merge`, {
    onSuccess: ({ name, movedRequests: count }) => toast(t('masters.merge.done', { name, count })),
  });
  const records = [...page.items, ...picked];
  const picker = {
    list: LISTS[kind],
    first: records,
    count: page.count,
    onPick: (record) => setPicked([...picked, record]),
  };

  async function askThenMerge(ids) {
    const both = [ids.keeperId, ids.duplicateId].map((id) => records.find((one) => one.id === id));
    const [keeper, duplicate] = both.map((record) => nameAmong(both, record, LISTS[kind]));
    const isSure = await confirm({
      title: t('masters.merge.question', { keeper, duplicate }),
      message: [addressNote(...both, t), t('masters.merge.warning')].filter(Boolean).join('\n'),
      confirmLabel: t('masters.merge.confirm'),
      destructive: true,
    });
    return isSure ? merge.send(ids) : false;
  }
  return (
    <FormSheet
      title={t('masters.merge.title')}
      schema={mergeSchema}
      defaults={{ keeperId: pair[0]?.id ?? '', duplicateId: pair[1]?.id ?? '' }}
      submitLabel={t('masters.merge.open')}
      onSubmit={askThenMerge}
      onClose={onClose}
    >
      {(form) => (
        <>
          <Text tone="muted">{t('masters.merge.hint')}</Text>
          <MergedField form={form} name="keeperId" label={t('masters.merge.keeper')} {...picker} />
          <MergedField
            form={form}
            name="duplicateId"
            label={t('masters.merge.duplicate')}
            {...picker}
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
