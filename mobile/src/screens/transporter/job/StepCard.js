import { useTranslation } from 'react-i18next';
import { TRIP_STEPS } from '#domain/trip.js';
import { Card, Inline, ProgressBar, Stack, Text } from '../../../components';

/** The card at the top of a job: how far it has come, and the one thing to do now. */
export function StepCard({ step, isDone, title, hint, children }) {
  const { t } = useTranslation();
  const number = TRIP_STEPS.indexOf(step) + 1;
  const count = t('trip.stepOf', { number, total: TRIP_STEPS.length });
  const tone = isDone ? 'good' : 'primary';
  return (
    <Card gap="md">
      <Stack gap="xs">
        {!isDone && (
          <Inline>
            <Text variant="meta" bold tone={tone} grow>
              {t('trip.next')}
            </Text>
            <Text variant="meta" tone="muted">
              {count}
            </Text>
          </Inline>
        )}
        <ProgressBar
          label={count}
          tone={tone}
          value={isDone ? 1 : (number - 0.5) / TRIP_STEPS.length}
        />
      </Stack>
      <Stack gap="none">
        <Text role="heading" aria-level={2} variant="title">
          {title}
        </Text>
        <Text tone="muted">{hint}</Text>
      </Stack>
      {children}
    </Card>
  );
}
