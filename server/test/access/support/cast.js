import { createClient } from '../../support/client.js';
import { addDispatcher, addStaff, join } from '../../support/people.js';
import { createWorld, driverCode } from '../../support/world.js';

/**
 * One of every kind of viewer around one shipper. The winner, the loser and the blocked transporter
 * are invited to its loads; `colleague` works for the winner, as does `dispatcher`, who has no
 * price access. `removed` was a Director. `driver` holds the link last given by `linkDriver`.
 */
export async function createCast(server) {
  const world = await createWorld(server, { transporters: 4 });
  const otherWorld = await createWorld(server, { transporters: 0, companyName: 'Sample Agro' });
  const { director, transporters } = world;
  const uninvited = transporters.pop();
  const [winner, loser, blocked] = transporters;

  const removed = await addStaff(server, director);
  await director.patch(`/team/${removed.user.id}`, { role: 'director' });
  await director.delete(`/team/${removed.user.id}`);

  const viewers = {
    director,
    staffWithPrices: await addStaff(server, director, { canSeePrices: true }),
    staff: await addStaff(server, director),
    otherShipper: otherWorld.director,
    removed,
    nobody: createClient(server.url),
    winner,
    colleague: await join(server, winner, 'transporter', { name: 'Sample Colleague' }),
    dispatcher: await addDispatcher(server, winner),
    driver: createClient(server.url),
    loser,
    blocked,
    uninvited,
  };

  const setStatus = (status) => director.patch(`/transporters/${blocked.companyId}`, { status });

  /** Runs `publish` so that the blocked transporter is invited first, and blocked afterwards. */
  async function beforeBlocking(publish) {
    await setStatus('active');
    const made = await publish();
    await setStatus('blocked');
    return made;
  }

  async function linkDriver(request) {
    viewers.driver.accessToken = await driverCode(
      winner,
      request ?? (await beforeBlocking(world.inTransit)),
    );
  }

  await setStatus('blocked');
  return { ...viewers, viewers, server, world, otherWorld, beforeBlocking, linkDriver };
}
