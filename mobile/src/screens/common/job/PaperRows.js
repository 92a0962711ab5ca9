import { useTranslation } from 'react-i18next';
import { canOpenPaper } from '#domain/access.js';
import { isPhoto } from '#domain/papers.js';
import { confirm, IconButton, ProgressBar, Row, Stack } from '../../../components';
import { dotted, formatInstant, formatReason } from '../../../format';
import { useUser } from '../../../hooks';
import { changeEntry } from '../../../services/outbox/entries';
import { WAITING_LOOK } from './looks';
import { useSending } from './useSending';

function lookOf(paper, user, t) {
  if (paper.removed) {
    const hint = dotted(t('papers.removed'), formatReason(paper.removedReason));
    return { icon: 'file-remove-outline', tone: 'neutral', hint, struck: true };
  }
  if (!canOpenPaper(user, paper)) {
    return { icon: 'lock-outline', tone: 'neutral', hint: t('papers.locked') };
  }
  return { icon: isPhoto(paper) ? 'image-outline' : 'file-pdf-box' };
}

export function PaperRow({ paper, onOpen }) {
  const { t } = useTranslation();
  const user = useUser();
  return (
    <Row
      {...lookOf(paper, user, t)}
      title={t(`papers.kinds.${paper.kind}`)}
      meta={dotted(formatInstant(paper.createdAt), paper.uploadedByName)}
      onPress={!paper.removed || canOpenPaper(user, paper) ? onOpen : undefined}
    />
  );
}

export function WaitingPaperRow({ paper }) {
  const { t } = useTranslation();
  const { share, text } = useSending(paper);
  const kind = t(`papers.kinds.${paper.kind}`);
  const dontSend = t('papers.dontSend', { kind });

  async function cancel() {
    const agreed = await confirm({
      title: dontSend,
      message: t('papers.dontSendHint'),
      confirmLabel: t('papers.dontSendConfirm'),
      cancelLabel: t('papers.keepSending'),
      destructive: true,
    });
    if (agreed) await changeEntry(paper.waiting, { isTakenBack: true });
  }
  return (
    <Stack gap="xs">
      <Row
        {...WAITING_LOOK}
        title={kind}
        hint={text}
        meta={formatInstant(paper.at)}
        right={<IconButton icon="close" label={dontSend} onPress={cancel} />}
      />
      {share > 0 && <ProgressBar label={text} value={share} />}
    </Stack>
  );
}
