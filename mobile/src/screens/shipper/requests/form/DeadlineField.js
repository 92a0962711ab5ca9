import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { doubtAboutDeadline } from '#domain/requests.js';
import {
  addDays,
  dayOf,
  HOUR,
  instantOn,
  later,
  latest,
  MINUTE,
  msBetween,
  toInstant,
} from '#domain/time.js';
import { Chips, DateTimeField, Notice, Stack } from '../../../../components';
import { formatDuration, formatNearDay } from '../../../../format';
import { useNow } from '../../../../hooks';
import { serverNow } from '../../../../state/serverClock';

const QUICK_SPANS = [HOUR, 2 * HOUR, 4 * HOUR];
const NEXT_MORNING = '11:00';
const ROUND_TIME = 5 * MINUTE;

const roundedUp = (instant) => toInstant(Math.ceil(Date.parse(instant) / ROUND_TIME) * ROUND_TIME);

function quickDeadlines(closesAt, t) {
  const now = serverNow();
  const from = latest(closesAt, now);
  const sentence = from === now ? 'requestForm.inSpan' : 'requestForm.spanMore';
  const nextDay = addDays(dayOf(from), 1);
  return [
    ...QUICK_SPANS.map((span) => ({
      value: span,
      label: t(sentence, { span: formatDuration(span) }),
      at: roundedUp(later(from, span)),
    })),
    {
      value: NEXT_MORNING,
      label: `${formatNearDay(nextDay)} ${NEXT_MORNING}`,
      at: instantOn(nextDay, NEXT_MORNING),
    },
  ];
}

/** `closesAt` is the present close of a published request, from which the quick choices count. */
export function DeadlineField({ form, closesAt, loadDate }) {
  const { t } = useTranslation();
  const now = useNow(MINUTE);
  const deadline = useWatch({ control: form.control, name: 'deadline' });
  const [tapped, setTapped] = useState({});
  const doubt = doubtAboutDeadline({ deadline, loadDate }, now);

  function pickQuick(value) {
    const choice = quickDeadlines(closesAt, t).find((quick) => quick.value === value);
    setTapped(choice);
    form.fill('deadline', choice.at);
  }
  return (
    <Stack gap="xs">
      <DateTimeField
        form={form}
        name="deadline"
        label={t('requestForm.deadline')}
        min={dayOf(now)}
      />
      <Chips
        label={t('requestForm.quickDeadlines')}
        options={quickDeadlines(closesAt, t)}
        value={tapped.at === deadline ? tapped.value : null}
        onChange={pickQuick}
      />
      {doubt && (
        <Notice
          tone="amber"
          text={t(`requestForm.doubts.${doubt}`, {
            span: formatDuration(msBetween(now, deadline)),
          })}
        />
      )}
    </Stack>
  );
}
