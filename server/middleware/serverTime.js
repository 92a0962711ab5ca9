/** Every answer carries the server's clock, so that no countdown depends on a phone's. */
export const stampTime = ({ clock }, res) => res.setHeader('Server-Time', clock.now());
