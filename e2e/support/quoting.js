import { later } from '#domain/time.js';
import { createWorld } from '../../server/test/support/world.js';

/** Gives `invited(prepare)`, which opens a new request on its first transporter's phone. */
export const inviterOn = (server, open) => async (prepare) => {
  const world = await createWorld(server);
  await prepare?.(world);
  const request = await world.publish();
  const phone = await open(`/requests/${request.id}`, { as: world.transporters[0] });
  return { world, request, phone };
};

/** Every quote that a transporter has sent for a request, as `[amountTotal, status]`. */
export async function quotesOf(world, request, transporter = world.transporters[0]) {
  const { myQuotes } = await world.detail(request, transporter);
  return myQuotes.map(({ amountTotal, status }) => [amountTotal, status]);
}

export async function sendQuote(phone, amount, button = 'Send quote') {
  await phone.type('Your price', amount);
  await phone.tap(button);
}

/** Three awards at 6.00 a kg, which is enough for the server to know the route's usual rate. */
export async function giveRouteAHistory(world) {
  for (let count = 0; count < 3; count += 1) await world.awarded(['60000']);
}

export const leaveTime = (server, request, ms) => server.clock.set(later(request.closesAt, -ms));

/** The next quote arrives but its reply is lost, and the phone cannot find that out by itself. */
export async function loseQuoteReply(phone, request) {
  phone.silenceSockets();
  await phone.context.route(`**/api/requests/${request.id}*`, (route) => route.abort());
  await phone.loseNextReply(`/requests/${request.id}/quotes`);
}
