import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { isRunning } from '#domain/trip.js';
import { Button, Card, Stack, Text } from '../../../components';
import { useCan } from '../../../hooks';
import { useWithWaiting } from '../../../services/outbox/withWaiting';
import { AddPaperSheet } from './AddPaperSheet';
import { PaperRow, WaitingPaperRow } from './PaperRows';
import { PaperSheet } from './PaperSheet';
import { UnsentNotices } from './UnsentNotices';

/** A request's papers for either side: add, open, share, mark and remove. */
export function PapersCard({ request }) {
  const { t } = useTranslation();
  const { documents, award } = useWithWaiting(request);
  const isShipper = useCan('watchShipments');
  const [isAdding, setIsAdding] = useState(false);
  const [openId, setOpenId] = useState(null);
  const canAdd = isShipper || isRunning(award);
  if (!canAdd && documents.length === 0) return null;

  const open = documents.find(({ id }) => id === openId);
  return (
    <Card title={t('papers.title')} icon="file-document-multiple-outline">
      {/* A transporter's screen has these at its top, with the statuses. */}
      {isShipper && <UnsentNotices requestId={request.id} />}
      {documents.length === 0 && <Text tone="muted">{t('papers.empty')}</Text>}
      <Stack gap="xs">
        {documents.map((paper) =>
          paper.waiting ? (
            <WaitingPaperRow key={paper.id} paper={paper} />
          ) : (
            <PaperRow key={paper.id} paper={paper} onOpen={() => setOpenId(paper.id)} />
          ),
        )}
      </Stack>
      {canAdd && (
        <Button
          variant="outlined"
          icon="plus"
          label={t('papers.add')}
          onPress={() => setIsAdding(true)}
        />
      )}
      {isAdding && <AddPaperSheet request={request} onClose={() => setIsAdding(false)} />}
      {open && <PaperSheet request={request} paper={open} onClose={() => setOpenId(null)} />}
    </Card>
  );
}
