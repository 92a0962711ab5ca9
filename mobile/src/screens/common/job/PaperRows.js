import { useTranslation } from 'react-i18next';
import { canOpenPaper } from '#domain/access.js';
import { isPhoto } from '#domain/papers.js';
import { confirm, IconButton, ProgressBar, Row, Stack } from '../../../components';
import { dotted, formatInstant, formatReason, formatSender } from '../../../format';
import { useUser } from '../../../hooks';
import { changeEntry } from '../../../services/outbox/entries';
import { WAITING_LOOK } from './looks';
import { useSending } from './useSending';

export const addedText = (paper) =>
  dotted(formatInstant(paper.createdAt), formatSender(paper.uploadedByName, paper));

function lookOf(paper, user, t) {
  if (paper.removed) {
    const name = paper.removedByName;
    const removal = name ? t('papers.removedBy', { name }) : t('papers.removed');
    const hint = dotted(removal, formatReason(paper.removedReason));
    return { icon: 'file-remove-outline', tone: 'neutral', hint, struck: true };
  }
  if (!canOpenPaper(user, paper)) {
    return { icon: 'lock-outline', tone: 'neutral', hint: t('papers.locked') };
  }
  return isPhoto(paper)
    ? { icon: 'image-outline' }
    : { icon: 'file-pdf-box', hint: paper.fileName };
}

export function PaperRow({ paper, onOpen }) {
  const { t } = useTranslation();
  const user = useUser();
  const number = paper.lrNumber;
  return (
    <Row
      {...lookOf(paper, user, t)}
      title={dotted(t(`papers.kinds.${paper.kind}`), number && t('papers.numbered', { number }))}
      meta={paper.removed ? formatInstant(paper.removedAt ?? paper.createdAt) : addedText(paper)}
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
