import assert from 'node:assert/strict';
import { test } from 'node:test';
import { reminderTimesOf } from '../reminders.js';
import { dueGroupOf, hasLapsed } from '../tasks.js';
import { instantOn } from '../time.js';

const at = (time, day = '2027-01-08') => instantOn(day, time);

test('each kind of job rings ahead of its time', () => {
  const job = { dueAt: at('16:00'), closesAt: at('12:00'), loadDate: '2027-01-08' };
  const timesOf = (type) => reminderTimesOf({ ...job, type });
  assert.deepEqual(timesOf('quote'), [at('15:00'), at('15:50')]);
  assert.deepEqual(timesOf('confirm'), [at('15:30')]);
  assert.deepEqual(timesOf('dispatch'), [at('08:00')]);
  assert.deepEqual(timesOf('upload'), [at('13:00')]);
  assert.deepEqual(timesOf('auction'), [at('11:55')]);
  assert.deepEqual(timesOf('trip'), []);
});

test('tasks are grouped by the Indian day, and only a quote lapses', () => {
  const now = at('00:10');
  const groups = [now, at('23:59'), at('00:00', '2027-01-09')].map((dueAt) =>
    dueGroupOf({ dueAt }, now),
  );
  assert.deepEqual(groups, ['overdue', 'today', 'later']);
  assert.equal(hasLapsed({ type: 'quote', dueAt: now }, now), true);
  assert.equal(hasLapsed({ type: 'confirm', dueAt: now }, now), false);
});
