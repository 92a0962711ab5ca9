import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { paperKindsOf } from '#domain/papers.js';
import { paperTasks } from '#domain/tasks.js';
import { Button, Stack } from '../../../components';
import { AddPaperSheet } from '../../common/job/AddPaperSheet';
import { Receipt } from './Receipt';

export function papersOwedOn({ award, documents }) {
  const own = documents.filter((paper) => paper.waiting || paper.awardId === award.id);
  return paperTasks({ ...award, paperKinds: paperKindsOf(own) }).map((task) => task.paperKind);
}

/** A button for each paper that the job still needs. After delivery the first is the main one. */
export function PapersOwed({ request }) {
  const { t } = useTranslation();
  const [adding, setAdding] = useState(null);
  const [lastKind, setLastKind] = useState(null);
  const owed = papersOwedOn(request);
  // The list of papers is out of view from here, so the one just added is reported in place.
  const added = request.documents
    .filter(({ kind, removed }) => kind === lastKind && !removed)
    .pop();

  function add(kind) {
    setAdding(kind);
    setLastKind(kind);
  }
  return (
    <>
      {added && <Receipt record={added} title={t(`papers.kinds.${added.kind}`)} />}
      {owed.length > 0 && (
        <Stack gap="sm">
          {owed.map((kind, index) => (
            <Button
              key={kind}
              variant={request.award.deliveredAt && index === 0 ? 'filled' : 'outlined'}
              icon="camera-outline"
              label={t(`trip.upload.${kind}`)}
              onPress={() => add(kind)}
            />
          ))}
        </Stack>
      )}
      {adding && <AddPaperSheet request={request} kind={adding} onClose={() => setAdding(null)} />}
    </>
  );
}
