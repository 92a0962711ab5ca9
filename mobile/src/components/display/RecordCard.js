import { View } from 'react-native';
import { useIsLargeText } from '../../theme';
import { Icon } from '../basics/Icon';
import { Text } from '../basics/Text';
import { Card } from '../layout/Card';
import { Divider, Inline, Stack } from '../layout/Stack';
import { RecordRow } from './RecordRow';
import { IconLine } from './Row';
import { StatusPill } from './StatusPill';
import { useIsTableRow } from './TableRow';

const SHORT_NUMBER = 8;

/** A short number leaves room for a Hindi status with an amount, on one line. */
const pillWidthBeside = (number) => (number?.length <= SHORT_NUMBER ? '70%' : '60%');

/**
 * One record in a list. `status` is a pill's props, `rows` are `{icon, text, tone}` (empty ones are
 * skipped), `figure` is the one thing to read first and `note` stands opposite it. `asRow` holds the
 * props that differ on a desk, where the `party` that the record is about always stays in view.
 */
export function RecordCard({ asRow, ...record }) {
  return useIsTableRow() ? <RecordRow {...record} {...asRow} /> : <WholeCard {...record} />;
}

function WholeCard({
  number,
  status,
  title,
  rows = [],
  figure,
  figureTone,
  note,
  noteTone = 'muted',
  onPress,
  children,
}) {
  const isLargeText = useIsLargeText();
  return (
    <Card onPress={onPress}>
      <View>
        <Inline justify="space-between" align="flex-start" wrap={isLargeText}>
          <Text bold tone="primary" lines={1} grow={!isLargeText}>
            {number}
          </Text>
          {status && (
            <View style={{ maxWidth: isLargeText ? '100%' : pillWidthBeside(number) }}>
              <StatusPill {...status} />
            </View>
          )}
        </Inline>
        <Text variant="heading" lines={2}>
          {title}
        </Text>
      </View>
      <Stack gap="xs">
        {rows
          .filter((row) => row?.text)
          .map(({ text, tone = 'muted', icon }, index) => (
            <IconLine key={index} icon={icon} tone={tone} lines={2}>
              {text}
            </IconLine>
          ))}
        {children}
      </Stack>
      {figure || note ? (
        <>
          <Divider />
          <Inline gap="xs">
            <Inline wrap grow justify="space-between" style={{ rowGap: 0 }}>
              <Text variant="heading" tone={figureTone}>
                {figure}
              </Text>
              <Text tone={noteTone}>{note}</Text>
            </Inline>
            {onPress && <Icon name="chevron-right" />}
          </Inline>
        </>
      ) : null}
    </Card>
  );
}
