import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components';
import { ImportSheet } from './ImportSheet';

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
