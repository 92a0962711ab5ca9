import { useNavigation } from '@react-navigation/native';
import { Row, TableRow, Text, useIsTableRow } from '../../../components';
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
  const open = requestId ? () => navigation.navigate('Request', { id: requestId }) : undefined;
  if (useIsTableRow()) {
    // Nothing else tells an entry whole, so a long one takes more lines.
    const cells = [
      { share: 1, text: formatTime(at), tone: 'muted' },
      { share: 1, text: requestNumber && `#${requestNumber}`, bold: true, tone: 'primary' },
      { share: 10, text: dotted(sentence, detail, unnamedActor), lines: undefined },
    ];
    return <TableRow cells={cells} onPress={open} />;
  }
  return (
    <Row
      {...LOOKS[kind]}
      title={<Text>{sentence}</Text>}
      hint={detail}
      meta={dotted(formatTime(at), requestNumber && `#${requestNumber}`, unnamedActor)}
      onPress={open}
    />
  );
}
