import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { canMarkPaper, canOpenPaper, canRemovePaper, isShipper } from '#domain/access.js';
import { isPhoto, reachesWinner } from '#domain/papers.js';
import { Button, Loaded, Notice, Row, Sheet, SwitchRow, Text } from '../../../components';
import { reasonsOf } from '../../../format';
import { useUser, useWrite } from '../../../hooks';
import { downloads } from '../../../platform/downloads';
import { downloadFile } from '../../../services/files';
import { cacheRecord } from '../../../services/outbox/delivery';
import { ReasonWriteSheet } from '../ReasonWriteSheet';
import { toastFailure } from '../toastFailure';
import { LrNumberRow } from './LrNumber';
import { PaperImage } from './PaperImage';
import { addedText } from './PaperRows';

function usePaperFile(request, paper, enabled) {
  const path = `/documents/${paper.id}/file`;
  const type = paper.contentType;
  // The id keeps two papers of one kind apart, on the phone and in an image cache.
  const ending = paper.fileName ?? `${paper.id.slice(0, 4)}.${type.split('/')[1]}`;
  const name = `${request.number}-${paper.kind}-${ending}`;
  return useQuery({
    queryKey: [path],
    queryFn: ({ signal }) => downloadFile(path, { name, type, signal }),
    enabled,
    // Fetched once at each opening, since each look is authorised, and never again while open.
    staleTime: 'static',
    gcTime: 0,
  });
}

/** One paper: its picture, sharing, whether it shows a price, and removal. */
export function PaperSheet({ request, paper, onClose }) {
  const { t } = useTranslation();
  const user = useUser();
  const [isRemoving, setIsRemoving] = useState(false);
  const canOpen = canOpenPaper(user, paper);
  const file = usePaperFile(request, paper, canOpen && isPhoto(paper));
  const mark = useWrite('PATCH', `/documents/${paper.id}`, {
    onSuccess: (marked) => cacheRecord('paper', marked),
    onError: toastFailure,
  });
  const kind = t(`papers.kinds.${paper.kind}`);

  async function share() {
    try {
      await downloads.handOver(file.data ?? (await file.refetch({ throwOnError: true })).data);
    } catch (failure) {
      toastFailure(failure);
    }
  }

  const footer = (
    <>
      {canOpen && (
        <Button
          icon="share-variant-outline"
          label={t('papers.share')}
          busy={file.isFetching}
          onPress={share}
        />
      )}
      {canRemovePaper(user, paper) && (
        <Button
          variant="text"
          tone="red"
          label={t('papers.remove')}
          onPress={() => setIsRemoving(true)}
        />
      )}
    </>
  );
  return (
    <Sheet title={kind} footer={footer} onClose={onClose}>
      <Text tone="muted">{addedText(paper)}</Text>
      {paper.fileName ? <Row icon="file-pdf-box" title={paper.fileName} /> : null}
      {!canOpen && <Notice icon="lock-outline" tone="neutral" text={t('papers.lockedHint')} />}
      {canOpen && isPhoto(paper) && (
        <Loaded query={file} skeleton="rows">
          {({ uri }) => <PaperImage uri={uri} label={kind} />}
        </Loaded>
      )}
      {paper.kind === 'lr' && <LrNumberRow paper={paper} />}
      {isShipper(user) && paper.uploaderCompanyId === user.companyId && !paper.removed && (
        <Text tone="muted">
          {t(reachesWinner(request.award, paper) ? 'papers.forWinner' : 'papers.notForWinner')}
        </Text>
      )}
      {canMarkPaper(user, paper) && (
        <SwitchRow
          title={t('papers.showsPrice')}
          meta={t('papers.showsPriceHint')}
          value={mark.isPending ? mark.input.showsPrice : paper.showsPrice}
          onChange={(showsPrice) => mark.send({ showsPrice })}
        />
      )}
      {isRemoving && (
        <ReasonWriteSheet
          path={`/documents/${paper.id}/remove`}
          title={t('papers.removeTitle')}
          message={t('papers.removeHint')}
          reasons={reasonsOf(t, 'papers.reasons', ['wrongLoad', 'unreadable', 'mistake'])}
          onDone={(removed) => cacheRecord('paper', removed).then(onClose)}
          onClose={() => setIsRemoving(false)}
        />
      )}
    </Sheet>
  );
}
