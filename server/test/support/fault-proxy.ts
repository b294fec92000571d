import { connect, createServer, type NetConnectOpts, type Socket } from 'node:net';
import { pipeline } from 'node:stream';
import pg from 'pg';
import { listenOnLoopback } from './listen.ts';

/** `down` closes every connection. `hanging` keeps them open, and holds their bytes until `up`. */
type ProxyState = 'up' | 'down' | 'hanging';

/** A TCP proxy with which a test makes `target` fail. */
export async function startFaultProxy(target: NetConnectOpts) {
  const sockets = new Set<Socket>();
  let state: ProxyState = 'up';
  let hasBlockedTraffic = false;

  function applyState(socket: Socket) {
    if (state === 'down') socket.destroy();
    else if (state === 'hanging') socket.cork();
    else socket.uncork();
  }

  function setState(newState: ProxyState) {
    state = newState;
    hasBlockedTraffic = false;
    sockets.forEach(applyState);
  }

  function recordTraffic() {
    hasBlockedTraffic = state !== 'up';
  }

  const server = createServer({ noDelay: true }, (client) => {
    recordTraffic();
    const upstream = connect(target).setNoDelay();
    pipeline(client, upstream, client, () => client.destroy());
    for (const socket of [client, upstream]) {
      sockets.add(socket);
      socket.on('data', recordTraffic).on('close', () => sockets.delete(socket));
      applyState(socket);
    }
  });

  return {
    port: await listenOnLoopback(server),
    setState,
    /** True once a client has met the current fault. */
    hasBlockedTraffic: () => hasBlockedTraffic,
    stop() {
      server.close();
      setState('down');
    },
  };
}

export async function startDatabaseProxy(databaseUrl: string) {
  const { host, port } = new pg.Client(databaseUrl);
  const isUnixSocket = host.startsWith('/');
  const proxy = await startFaultProxy(
    isUnixSocket ? { path: `${host}/.s.PGSQL.${port}` } : { host, port },
  );
  const proxyUrl = new URL(databaseUrl);
  proxyUrl.searchParams.set('host', '127.0.0.1');
  proxyUrl.searchParams.set('port', String(proxy.port));
  return { ...proxy, databaseUrl: proxyUrl.href };
}
