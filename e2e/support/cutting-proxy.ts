import { once } from 'node:events';
import { connect, createServer, type AddressInfo } from 'node:net';
import { pipeline } from 'node:stream';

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
  await once(proxy.listen(0, '127.0.0.1').unref(), 'listening');

  return {
    origin: `http://127.0.0.1:${(proxy.address() as AddressInfo).port}`,
    stopCutting() {
      isCutting = false;
    },
  };
}
