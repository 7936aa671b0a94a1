import { once } from 'node:events';
import { connect, createServer } from 'node:net';

/** Stands between a server and its PostgreSQL on loopback, as a network that can be lost. */
export async function startRelay(databaseUrl) {
  const [address, sockets] = [new URL(databaseUrl), []];
  const port = Number(address.port);
  let watch = (bytes) => bytes;

  // Neither end is told, even when the other closes.
  const silence = () => sockets.forEach((socket) => socket.unpipe().removeAllListeners('data'));

  const relay = createServer({ allowHalfOpen: true }, (near) => {
    const far = connect(port, '127.0.0.1');
    for (const socket of [near, far]) sockets.push(socket.on('error', () => undefined));
    near.on('data', (bytes) => far.write(watch(bytes)));
    far.pipe(near);
  });
  await once(relay.listen(0, '127.0.0.1'), 'listening');
  address.port = relay.address().port;

  return {
    url: address.href,
    /** Drops all that is sent on the connections that are open now. */
    silence,
    /** Does so once PostgreSQL has been sent the first bytes of `marker`. */
    silenceAt: (marker) =>
      new Promise((resolve) => {
        watch = (bytes) => {
          const at = bytes.indexOf(marker);
          if (at < 0) return bytes;
          resolve(silence());
          return bytes.subarray(0, at + 1);
        };
      }),
    stop() {
      relay.close();
      for (const socket of sockets) socket.destroy();
    },
  };
}
