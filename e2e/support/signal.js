/** The network of one browser profile, sockets included, which a test can cut in several ways. */
export async function controlSignal(context) {
  const sockets = new Set();
  let isOffline = false;
  let markLive;
  const live = new Promise((resolve) => (markLive = resolve));

  await context.routeWebSocket('**/api/ws', (app) => {
    if (isOffline) return app.close();
    const socket = { app, server: app.connectToServer(), isSilent: false };
    sockets.add(socket);
    app.onMessage((message) => socket.isSilent || socket.server.send(message));
    socket.server.onMessage((message) => {
      if (socket.isSilent) return;
      app.send(message);
      if (JSON.parse(message).type === 'ready') markLive();
    });
    return undefined;
  });

  return {
    /** Resolves once the app's first socket is signed in, from when it hears every event. */
    untilLive: () => live,

    async goOffline() {
      isOffline = true;
      await context.setOffline(true);
      await Promise.all([...sockets].flatMap(({ app, server }) => [app.close(), server.close()]));
      sockets.clear();
    },

    async goOnline() {
      isOffline = false;
      await context.setOffline(false);
    },

    /** The open sockets die without either end being told. New ones work. */
    silenceSockets: () => sockets.forEach((socket) => (socket.isSilent = true)),

    /** The next call to that API path reaches the server, but its reply never comes back. */
    loseNextReply: (path) =>
      context.route(
        `**/api${path}`,
        async (route) => {
          await route.fetch();
          await route.abort('connectionreset');
        },
        { times: 1 },
      ),
  };
}

/**
 * Starts an offline app afresh: its own files load, as on a phone, but no call gets out. Resolves to
 * the function that brings the signal back, after running `justBefore` on the still dead network.
 */
export async function restartOffline({ context, page, goOnline }) {
  const refuse = (route) => route.abort('internetdisconnected');
  await context.route('**/api/**', refuse);
  await context.setOffline(false);
  await page.reload();
  return async (justBefore) => {
    await context.setOffline(true);
    await context.unroute('**/api/**', refuse);
    await justBefore();
    await goOnline();
  };
}
