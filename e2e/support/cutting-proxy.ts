import { connect, createServer } from 'node:net';
import { pipeline } from 'node:stream';
import { listenOnLoopback } from '../../server/test/support/listen.ts';

/** Forwards to a loopback `origin`, and cuts each connection that has sent it `maxSentBytes`. */
export async function startCuttingProxy(origin: string, maxSentBytes: number) {
  let isCutting = true;
  const proxy = createServer((client) => {
    const upstream = connect(Number(new URL(origin).port), '127.0.0.1');
    pipeline(client, upstream, client, () => upstream.destroy());
    client.on('data', () => {
      if (isCutting && client.bytesRead > maxSentBytes) client.destroy();
    });
  });
  const port = await listenOnLoopback(proxy.unref());

  return {
    origin: `http://127.0.0.1:${port}`,
    stopCutting() {
      isCutting = false;
    },
  };
}
