import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { PAPER_KINDS, showsPriceByDefault } from '#domain/papers.js';
import { Button, Chips, FailureNotice, Field, Row, Sheet, SwitchRow } from '../../../components';
import { optionsOf } from '../../../format';
import { choosePaper, photographPaper } from '../../../platform/pickPaper';
import { queuePaper } from '../../../services/outbox/entries';
import { PaperImage } from './PaperImage';

function Sources({ cameraRefused, busy, onPick }) {
  const { t } = useTranslation();
  return (
    <>
      <Button
        variant={cameraRefused ? 'tonal' : 'filled'}
        icon="camera-outline"
        label={t('papers.camera')}
        busy={busy === photographPaper}
        onPress={() => onPick(photographPaper)}
      />
      <Button
        variant={cameraRefused ? 'filled' : 'tonal'}
        icon="folder-outline"
        label={t('papers.files')}
        busy={busy === choosePaper}
        onPress={() => onPick(choosePaper)}
      />
    </>
  );
}

/** Takes a photo or a file and puts it in the outbox. Given a `kind`, it does not ask for one. */
export function AddPaperSheet({ request, kind: given, onClose }) {
  const { t } = useTranslation();
  const [kind, setKind] = useState(given);
  const [markedPrice, setMarkedPrice] = useState(null);
  const [file, setFile] = useState(null);
  const [{ busy, failure, kindError }, setAttempt] = useState({});
  const showsPrice = markedPrice ?? showsPriceByDefault(kind);

  async function run(task) {
    setAttempt({ busy: task });
    try {
      setFile(await task());
      setAttempt({});
    } catch (error) {
      setAttempt({ failure: error });
    }
  }
  async function send() {
    await queuePaper(request, { kind, showsPrice }, file.uri);
    onClose();
    return file;
  }
  function chooseKind(chosen) {
    setKind(chosen);
    if (kindError) setAttempt({});
  }

  const footer = (
    <>
      <FailureNotice failure={failure} />
      {file ? (
        <>
          <Button
            icon="send"
            label={t('common.send')}
            busy={Boolean(busy)}
            onPress={() => (kind ? run(send) : setAttempt({ kindError: { code: 'required' } }))}
          />
          <Button variant="text" label={t('papers.another')} onPress={() => setFile(null)} />
        </>
      ) : (
        <Sources cameraRefused={failure?.code === 'camera_refused'} busy={busy} onPick={run} />
      )}
    </>
  );
  return (
    <Sheet
      title={given ? t(`papers.kinds.${given}`) : t('papers.add')}
      dirty={Boolean(file)}
      footer={footer}
      onClose={onClose}
    >
      {!given && (
        <Field label={t('papers.kind')} error={kindError}>
          <Chips
            label={t('papers.kind')}
            options={optionsOf(t, 'papers.kinds', PAPER_KINDS)}
            value={kind}
            onChange={chooseKind}
          />
        </Field>
      )}
      {file?.isPhoto && <PaperImage small={!given} uri={file.uri} label={t('papers.preview')} />}
      {file && !file.isPhoto && <Row icon="file-pdf-box" title={file.name} />}
      {file && (
        <SwitchRow
          title={t('papers.showsPrice')}
          meta={t('papers.showsPriceHint')}
          value={showsPrice}
          onChange={setMarkedPrice}
        />
      )}
    </Sheet>
  );
}
