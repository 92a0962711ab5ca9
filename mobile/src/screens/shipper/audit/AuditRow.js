import { useNavigation } from '@react-navigation/native';
import { Row, Text } from '../../../components';
import { dotted, formatSender, formatTime } from '../../../format';
import { auditText } from './auditText';

const LOOKS = {
  requests: { icon: 'clipboard-text-outline' },
  quotes: { icon: 'tag-outline', tone: 'info' },
  awards: { icon: 'trophy-outline', tone: 'good' },
  trips: { icon: 'truck-outline', tone: 'info' },
  money: { icon: 'currency-inr', tone: 'good' },
  transporters: { icon: 'handshake-outline' },
  masters: { icon: 'book-open-outline' },
  team: { icon: 'account-key-outline', tone: 'neutral' },
};

export function AuditRow({ entry }) {
  const navigation = useNavigation();
  const { kind, requestId, requestNumber, actorName, at } = entry;
  const { sentence, detail } = auditText(entry);
  // A transporter's doings are told under its company's name, so the person is named below.
  const actor = formatSender(actorName, entry.after ?? {});
  const unnamedActor = !sentence.includes(actor) && actor;
  return (
    <Row
      {...LOOKS[kind]}
      title={<Text>{sentence}</Text>}
      hint={detail}
      meta={dotted(formatTime(at), requestNumber && `#${requestNumber}`, unnamedActor)}
      onPress={requestId ? () => navigation.navigate('Request', { id: requestId }) : undefined}
    />
  );
}
