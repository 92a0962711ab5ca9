import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { clockUrgency } from '#domain/quoting.js';
import { HOUR, msBetween, SECOND } from '#domain/time.js';
import { StatusPill, Text } from '../../../components';
import { formatCountdown, formatDuration } from '../../../format';
import { useNow } from '../../../hooks';
import { CountdownCircleTimer } from '../../../platform/CountdownCircleTimer';
import { space, useTheme } from '../../../theme';

const SIZE = 148;
const STROKE = 10;
// An auction may run for days, so the ring shows only its last ten minutes.
const RING_SECONDS = 600;
const MOST_FONT_SCALE = 1.15;

const TONES = { calm: 'primary', amber: 'amber', red: 'red' };

/** Time left by the server's clock. It looks twice a second, so that no second is skipped. */
function useCountdown(until) {
  const msLeft = Math.max(0, msBetween(useNow(SECOND / 2), until));
  const urgency = clockUrgency(msLeft);
  return { msLeft, urgency, tone: TONES[urgency] };
}

const faceOf = (msLeft) => (msLeft < HOUR ? formatCountdown(msLeft) : formatDuration(msLeft));

// The library's own timer stops while the screen is locked, and wakes a phone on every frame. So
// it is never played: it is drawn afresh for each second.
function Ring({ msLeft, tone }) {
  const { color, tint } = useTheme().tones[tone];
  const seconds = Math.min(Math.ceil(msLeft / SECOND), RING_SECONDS);
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <CountdownCircleTimer
        key={seconds}
        duration={RING_SECONDS}
        initialRemainingTime={seconds}
        size={SIZE}
        strokeWidth={STROKE}
        colors={color}
        trailColor={tint}
      />
    </View>
  );
}

/** The time to an auction's end: amber under five minutes and red under one. */
export function AuctionClock({ request }) {
  const { t } = useTranslation();
  const countdown = useCountdown(request.closesAt);
  const isOver = request.state !== 'open' || countdown.msLeft === 0;
  const { msLeft, urgency, tone } = isOver
    ? { msLeft: 0, urgency: 'over', tone: 'neutral' }
    : countdown;
  const words = { tone, align: 'center', maxFontSizeMultiplier: MOST_FONT_SCALE };
  return (
    <View role="timer" style={styles.clock}>
      <Ring msLeft={msLeft} tone={tone} />
      <Text variant={msLeft < HOUR ? 'hero' : 'section'} {...words}>
        {faceOf(msLeft)}
      </Text>
      <Text variant="meta" bold {...words}>
        {t(`auction.clock.${urgency}`)}
      </Text>
    </View>
  );
}

/** The same clock, small enough for a header. */
export function ClockPill({ request }) {
  const { msLeft, tone } = useCountdown(request.closesAt);
  return <StatusPill icon="timer-outline" label={faceOf(msLeft)} tone={tone} />;
}

const styles = StyleSheet.create({
  clock: {
    width: SIZE,
    height: SIZE,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    padding: space.lg,
  },
});
