import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { PAPER_KINDS, showsPriceByDefault, travelsWithTruck } from '#domain/papers.js';
import { paperChoicesSchema } from '#domain/schemas/trip.js';
import {
  Button,
  ChoiceField,
  FailureNotice,
  FormNotice,
  Row,
  Sheet,
  SubmitButton,
  SwitchRow,
  Text,
  useField,
  useSchemaForm,
} from '../../../components';
import { formatRequestName, optionsOf } from '../../../format';
import { choosePaper, choosePhoto, keepsPhotosApart } from '../../../platform/pickPaper';
import { photographFor } from '../../../services/awaitedPhoto';
import { queuePaper } from '../../../services/outbox/entries';
import { LrNumberField } from './LrNumber';
import { PaperImage } from './PaperImage';

export function Sources({ request, kind, onPicked }) {
  const { t } = useTranslation();
  const [{ busy, failure }, setAttempt] = useState({});
  const sources = [
    { name: 'camera', icon: 'camera-outline', pick: () => photographFor(request, kind) },
    keepsPhotosApart && { name: 'photos', icon: 'image-outline', pick: choosePhoto },
    { name: 'files', icon: 'folder-outline', pick: choosePaper },
  ].filter(Boolean);
  const main = failure?.code === 'camera_refused' ? 'files' : 'camera';

  async function pickFrom({ name, pick }) {
    setAttempt({ busy: name });
    try {
      onPicked(await pick());
      setAttempt({});
    } catch (error) {
      setAttempt({ failure: error });
    }
  }
  return (
    <>
      <FailureNotice failure={failure} />
      {sources.map((source) => (
        <Button
          key={source.name}
          variant={source.name === main ? 'filled' : 'tonal'}
          icon={source.icon}
          label={t(`papers.${source.name}`)}
          busy={busy === source.name}
          onPress={() => pickFrom(source)}
        />
      ))}
    </>
  );
}

/**
 * Takes a photo or a file and puts it in the outbox. Given a `kind`, it does not ask for one, and
 * given a `file`, it starts with that.
 */
export function AddPaperSheet({ request, kind: given, file: recovered = null, onClose }) {
  const { t } = useTranslation();
  const form = useSchemaForm(paperChoicesSchema, { kind: given ?? '', lrNumber: '' });
  const { value: kind } = useField(form, 'kind');
  const [markedPrice, setMarkedPrice] = useState(null);
  const [file, setFile] = useState(recovered);
  const showsPrice = markedPrice ?? showsPriceByDefault(kind);

  async function send(choices) {
    await queuePaper(request, { ...choices, showsPrice, fileName: file.name }, file.uri);
    onClose();
  }

  const footer = file ? (
    <>
      <FormNotice form={form} />
      <SubmitButton form={form} icon="send" label={t('common.send')} onSubmit={send} />
      <Button variant="text" label={t('papers.another')} onPress={() => setFile(null)} />
    </>
  ) : (
    <Sources request={request} kind={kind || undefined} onPicked={setFile} />
  );
  return (
    <Sheet
      title={given ? t(`papers.kinds.${given}`) : t('papers.add')}
      dirty={Boolean(file)}
      footer={footer}
      onClose={onClose}
    >
      {recovered && (
        <Text tone="muted">{t('papers.recovered', { load: formatRequestName(request) })}</Text>
      )}
      {!given && (
        <ChoiceField
          form={form}
          name="kind"
          label={t('papers.kind')}
          options={optionsOf(t, 'papers.kinds', PAPER_KINDS)}
        />
      )}
      {file && kind === 'lr' && <LrNumberField form={form} hint={t('papers.lrNumberHint')} />}
      {file?.hasPreview && (
        <PaperImage small={!given || kind === 'lr'} uri={file.uri} label={t('papers.preview')} />
      )}
      {file?.name && <Row icon="file-document-outline" title={file.name} />}
      {file && !travelsWithTruck(kind) && (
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
