import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ensure } from '#domain/errors.js';
import { LIMITS, MEGABYTE } from '#domain/limits.js';
import { Button, Notice, Sheet, Text, toast } from '../../../components';
import { formPartOf, pickFile } from '../../../platform/pickedFiles';
import { call } from '../../../services/api';
import { FILE_TIMEOUT } from '../../../services/files';
import { refetchOnScreen } from '../../../services/queryClient';
import { faultText, ImportReport } from './ImportReport';

// Phones and Windows each have their own names for a CSV file.
const TYPES = [
  'text/csv',
  'text/comma-separated-values',
  'text/tab-separated-values',
  'text/plain',
  'application/vnd.ms-excel',
  'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
];

/** Importing twice adds nothing, so after a lost reply it is simply sent again. */
async function send(kind, file, params) {
  ensure(file.size <= LIMITS.importBytes, 'file_too_large', {
    params: { limit: LIMITS.importBytes / MEGABYTE },
  });
  const data = new FormData();
  data.append('file', await formPartOf(file));
  return call(`/imports/${kind}`, { method: 'POST', data, params, timeout: FILE_TIMEOUT });
}

/** A file's rows are shown before any is added. `FixSheet` saves by hand one whose town is in doubt. */
function ImportSheet({ kind, FixSheet, onClose }) {
  const { t } = useTranslation();
  const [fixing, setFixing] = useState(null);
  const preview = useMutation({ mutationFn: (file) => send(kind, file, { preview: true }) });
  const { data: report, variables: file } = preview;
  const add = useMutation({
    mutationFn: () => send(kind, file),
    onSuccess({ addedCount: count }) {
      toast(t(kind === 'transporters' ? 'imports.invited' : 'imports.added', { count }));
      onClose();
    },
    onSettled: () => void refetchOnScreen(),
  });

  async function choose() {
    const picked = await pickFile(TYPES, ['.csv', '.xlsx']);
    if (!picked) return;
    add.reset();
    preview.mutate(picked);
  }
  const failure = add.error ?? preview.error;
  const canAdd = report?.addedCount > 0;
  const footer = (
    <>
      {failure && <Notice tone="red" text={faultText(failure)} />}
      {canAdd && (
        <Button
          label={t(kind === 'transporters' ? 'imports.invite' : 'imports.add', {
            count: report.addedCount,
          })}
          busy={add.isPending}
          onPress={() => add.mutate()}
        />
      )}
      <Button
        variant={canAdd ? 'text' : 'filled'}
        label={t(file ? 'imports.chooseAnother' : 'imports.choose')}
        busy={preview.isPending}
        disabled={add.isPending}
        onPress={choose}
      />
    </>
  );
  return (
    <Sheet title={t(`imports.kinds.${kind}.open`)} footer={footer} onClose={onClose}>
      {report ? (
        <ImportReport report={report} onFix={FixSheet && setFixing} />
      ) : (
        <>
          <Text>{t(`imports.kinds.${kind}.columns`)}</Text>
          <Text tone="muted">{t('imports.hint')}</Text>
        </>
      )}
      {fixing && (
        <FixSheet
          record={{ name: fixing.name, address: fixing.address }}
          onSaved={() => preview.mutate(file)}
          onClose={() => setFixing(null)}
        />
      )}
    </Sheet>
  );
}

/** Takes ImportSheet's props. */
export function ImportButton(sheet) {
  const { t } = useTranslation();
  const [isOpen, setOpen] = useState(false);
  return (
    <>
      <Button
        variant="text"
        icon="file-import-outline"
        label={t(`imports.kinds.${sheet.kind}.open`)}
        onPress={() => setOpen(true)}
      />
      {isOpen && <ImportSheet onClose={() => setOpen(false)} {...sheet} />}
    </>
  );
}
