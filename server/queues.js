import pLimit from 'p-limit';

/** Runs `atOnce` tasks of each key at a time. A key with nothing to do is forgotten. */
export function queuesByKey(atOnce) {
  const queues = new Map();
  return {
    /** How many of its tasks run or wait. */
    countOf: (key) => queues.get(key)?.count ?? 0,
    async run(key, task) {
      const queue = queues.get(key) ?? { limit: pLimit(atOnce), count: 0 };
      queues.set(key, queue);
      queue.count += 1;
      try {
        return await queue.limit(task);
      } finally {
        queue.count -= 1;
        if (queue.count === 0) queues.delete(key);
      }
    },
  };
}
