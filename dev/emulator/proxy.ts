import { once } from 'node:events';
import { connect, createServer, type Socket } from 'node:net';
import { pipeline } from 'node:stream';
import { HOST } from './ports';

/** Forwards `publicPort` to `targetPort`. The returned function closes it and every connection. */
export async function startProxy(publicPort: number, targetPort: number): Promise<() => void> {
  const clients = new Set<Socket>();
  const server = createServer({ noDelay: true }, client => {
    clients.add(client);
    const target = connect({ host: HOST, port: targetPort, noDelay: true });
    pipeline(client, target, client, () => clients.delete(client));
  });
  await once(server.listen(publicPort, HOST), 'listening');
  return () => {
    server.close();
    for (const client of clients) client.destroy();
  };
}
