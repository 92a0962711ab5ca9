import { StyleSheet, View } from 'react-native';
import { useFontScale } from '../../platform/textSize';
import { radius, space, TOUCH_TARGET, TYPE_SCALE, useTheme } from '../../theme';
import { Icon, IconDisc } from '../basics/Icon';
import { Text } from '../basics/Text';
import { Touchable } from '../basics/Touchable';
import { Inline } from '../layout/Stack';
import { Captioned } from './Captioned';
import { TableRow, useIsTableRow } from './TableRow';

/**
 * `value` is a figure or a pill at the end of the row. `right` lies outside the pressed area, so it
 * may hold buttons. `unread` is the words that tell a screen reader what the tint and dot show.
 */
export function Row(row) {
  return useIsTableRow() ? <RowOnDesk {...row} /> : <WholeRow {...row} />;
}

function RowOnDesk({ icon, tone, title, hint, meta, value, struck, unread, right, onPress }) {
  const figure = typeof value === 'string' ? { text: value, bold: true, struck } : { node: value };
  const cells = [
    icon && { share: 1, node: <Icon name={icon} size={16} tone={tone ?? 'primary'} /> },
    { share: 13, text: title, bold: true, struck },
    { share: 18, text: hint, tone: 'muted', isMinor: Boolean(meta) },
    meta && { share: 10, text: meta, tone: 'muted' },
    { share: 5, align: 'right', ...(unread ? { node: <UnreadDot label={unread} /> } : figure) },
  ];
  return <TableRow cells={cells} right={right} onPress={onPress} />;
}

function UnreadDot({ label }) {
  const { color } = useTheme().tones.primary;
  return <View role="img" aria-label={label} style={[styles.dot, { backgroundColor: color }]} />;
}

function WholeRow({
  icon,
  tone,
  title,
  hint,
  meta,
  value,
  right,
  struck,
  unread,
  chevron = !right,
  ...rest
}) {
  const { color, tint } = useTheme().tones.primary;
  const Frame = rest.onPress ? Touchable : View;
  return (
    <Inline
      gap="xs"
      style={unread && [styles.unread, { backgroundColor: tint, borderColor: color }]}
    >
      <Frame style={styles.row} {...rest}>
        {icon && <IconDisc name={icon} tone={tone} size={36} solid={Boolean(unread)} />}
        <Captioned
          title={title}
          hint={hint}
          meta={meta}
          bold
          struck={struck}
          style={styles.words}
        />
        {typeof value === 'string' ? (
          <Text bold align="right" struck={struck} style={styles.value}>
            {value}
          </Text>
        ) : (
          value
        )}
        {unread ? <UnreadDot label={unread} /> : null}
        {rest.onPress && chevron && !unread && <Icon name="chevron-right" />}
      </Frame>
      {right}
    </Inline>
  );
}

/** A small icon and a line of text, as on cards. */
export function IconLine({ icon, tone, children, ...text }) {
  const height = TYPE_SCALE.body.lineHeight * useFontScale();
  return (
    <Inline align="flex-start">
      <View style={[styles.lineIcon, { height }]}>
        <Icon name={icon} size={16} tone={tone} />
      </View>
      <Text tone={tone} grow {...text}>
        {children}
      </Text>
    </Inline>
  );
}

/** A label and its value. With no value there is no row, so a withheld price leaves no blank. */
export function LabelValue({ label, value, ...text }) {
  if (value == null || value === '') return null;
  return (
    <Inline align="flex-start" gap="md">
      <Text tone="muted" style={styles.label}>
        {label}
      </Text>
      <Text align="right" grow {...text}>
        {value}
      </Text>
    </Inline>
  );
}

const styles = StyleSheet.create({
  row: {
    flex: 1,
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingVertical: space.xs,
  },
  words: { flex: 1 },
  value: { maxWidth: '45%' },
  unread: {
    borderLeftWidth: 3,
    borderRadius: radius.input,
    paddingHorizontal: space.sm,
    paddingVertical: space.xs,
    marginLeft: -space.sm - 3,
    marginRight: -space.sm,
  },
  dot: { width: space.sm, height: space.sm, borderRadius: radius.pill },
  lineIcon: { justifyContent: 'center' },
  label: { maxWidth: '55%' },
});
