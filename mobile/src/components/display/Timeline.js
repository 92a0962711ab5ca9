import { StyleSheet, View } from 'react-native';
import { dotted, formatInstant } from '../../format';
import { space, useTheme } from '../../theme';
import { IconDisc } from '../basics/Icon';
import { Inline } from '../layout/Stack';
import { Captioned } from './Captioned';

/** Steps are `{icon, title, note, at, who, tone, current, struck}`; `at` is an instant. */
export function Timeline({ steps }) {
  const { colors } = useTheme();
  return (
    <View role="list">
      {steps.map(({ icon = 'check', title, note, at, who, tone, current, struck }, index) => {
        const isLast = index === steps.length - 1;
        return (
          <Inline key={index} role="listitem" gap="md" align="stretch">
            <View style={styles.rail}>
              <IconDisc name={icon} size={32} tone={struck ? 'neutral' : tone} solid={current} />
              {!isLast && <View style={[styles.line, { backgroundColor: colors.border }]} />}
            </View>
            <Captioned
              title={title}
              hint={note}
              meta={dotted(at && formatInstant(at), who)}
              bold={Boolean(current)}
              struck={struck}
              style={[styles.words, !isLast && styles.spaced]}
            />
          </Inline>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  rail: { alignItems: 'center' },
  line: { flex: 1, width: 2 },
  words: { flex: 1, paddingTop: 5 },
  spaced: { paddingBottom: space.lg },
});
