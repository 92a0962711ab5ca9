import assert from 'node:assert/strict';
import { test } from 'node:test';
import { Pacer } from '../../realtime/pacer.js';

/** A pacer on a made-up clock, whose every sending takes `sendingMs`. */
function startPacer(t, sendingMs) {
  t.mock.timers.enable({ apis: ['setTimeout'] });
  let now = 0;
  t.mock.method(performance, 'now', () => now);
  const sent = [];
  const pacer = new Pacer((_client, { version }) => {
    now += sendingMs;
    sent.push(version);
  });
  function commit(version, bids) {
    pacer.hold('rival', { type: 'rank.updated', requestId: 'one', version });
    pacer.release(bids);
  }
  return { sent, commit, wait: (ms) => t.mock.timers.tick(ms) };
}

test('at a hundred bids a second, a rival hears each rank at once', (t) => {
  const { sent, commit, wait } = startPacer(t, 3);
  for (const version of [1, 2, 3]) {
    commit(version, 1);
    assert.equal(sent.at(-1), version);
    wait(10);
  }
});

test('a saturated server rests nine times as long as it sent, and then sends the newest rank', (t) => {
  const { sent, commit, wait } = startPacer(t, 20);
  for (const version of [1, 2, 3]) commit(version, 100);
  wait(179);
  assert.deepEqual(sent, [1]);
  wait(1);
  assert.deepEqual(sent, [1, 3]);
});
