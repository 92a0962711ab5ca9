import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { typedFigureOf } from '#domain/money.js';
import { Text, Touchable } from '../../../components';
import { dotted, formatWeight } from '../../../format';
import { radius, space, TOUCH_TARGET, useTheme } from '../../../theme';
import { outcomeStatus } from '../outcomeStatus';
import { inShort } from '../quoting/useQuoteForm';

// It shares the field's width with the price.
const MOST_FONT_SCALE = 1.2;

/** The company's last price on this route, as it was typed. A tap gives it to `onPick`. */
export function LastPrice({ request: { lastOnRoute, weightKg }, onPick }) {
  const { t } = useTranslation();
  const { tint, onTint } = useTheme().tones.primary;
  // A copy that an earlier release stored has no basis.
  const { basis = 'truck' } = lastOnRoute;
  const quote = { basis, amount: typedFigureOf({ ...lastOnRoute, basis }) };
  const isForOtherWeight = basis === 'truck' && lastOnRoute.weightKg !== weightKg;
  const detail = isForOtherWeight
    ? formatWeight(lastOnRoute.weightKg)
    : outcomeStatus(lastOnRoute.outcome, t).label;
  const words = { style: { color: onTint }, maxFontSizeMultiplier: MOST_FONT_SCALE };
  return (
    <Touchable style={[styles.chip, { backgroundColor: tint }]} onPress={() => onPick(quote)}>
      <Text bold {...words}>
        {inShort(quote)}
      </Text>
      <Text variant="meta" lines={1} {...words}>
        {dotted(t('invitation.lastTime'), detail)}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: {
    minHeight: TOUCH_TARGET,
    maxWidth: 148,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: space.sm,
    borderRadius: radius.input,
  },
});
