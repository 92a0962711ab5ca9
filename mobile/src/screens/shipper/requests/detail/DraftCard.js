import { useTranslation } from 'react-i18next';
import { Card, LabelValue, Text } from '../../../../components';
import { formatInstant } from '../../../../format';

const MOST_NAMES = 6;

/** When a draft's quoting would close, and whom publishing would invite. */
export function DraftCard({ request: { state, deadline, draftInvitees } }) {
  const { t } = useTranslation();
  if (state !== 'draft' || !draftInvitees) return null;
  const names = draftInvitees.slice(0, MOST_NAMES).map(({ name }) => name);
  const others = draftInvitees.length - names.length;
  const listed = [...names, others > 0 && t('requests.draft.others', { count: others })];
  return (
    <Card title={t('requestForm.quoting')} icon="gavel">
      <LabelValue
        label={t('requestForm.deadline')}
        value={deadline ? formatInstant(deadline) : t('requests.draft.notSet')}
      />
      <Text tone="muted">{t('requestForm.invite')}</Text>
      <Text>{listed.filter(Boolean).join(', ') || t('requests.draft.notSet')}</Text>
    </Card>
  );
}
