import { useContext } from 'react';
import { dotted } from '../../format';
import { PaneContext } from '../../theme';
import { StatusPill } from './StatusPill';
import { TableRow } from './TableRow';

/** A RecordCard on one line. Beside an open record, the figure gives way to a `party`. */
export function RecordRow({
  number,
  status,
  title,
  party,
  rows = [],
  figure,
  figureTone,
  note,
  noteTone = 'muted',
  onPress,
}) {
  const isWhole = useContext(PaneContext) === 'whole';
  const hasParty = party !== undefined;
  const details = dotted(party, ...rows.map((row) => row?.text !== party && row?.text));
  const name = { text: number, bold: true, tone: 'primary' };
  const heading = { share: hasParty ? 17 : 22, text: title, bold: true };
  const pill = { share: hasParty ? 12 : 22, node: status ? <StatusPill {...status} /> : null };
  const amount = { share: 16, text: figure, bold: true, tone: figureTone, align: 'right' };
  const cells = isWhole
    ? [
        { ...name, share: 12 },
        heading,
        { share: 27, text: details, tone: 'muted' },
        pill,
        amount,
        { share: 15, text: note, tone: noteTone, align: 'right' },
      ]
    : [
        { ...name, share: hasParty ? 5 : 9, text: number.split(' · ')[0] },
        heading,
        pill,
        party ? { share: 16, text: party, tone: 'muted', align: 'right' } : amount,
      ];
  return <TableRow cells={cells} onPress={onPress} />;
}
