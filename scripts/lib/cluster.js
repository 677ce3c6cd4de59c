import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { chownSync, writeFileSync } from 'node:fs';
import { createServer } from 'node:net';
import { join } from 'node:path';
import { setTimeout } from 'node:timers/promises';
import { run, runQuietly, startQuietly } from './processes.js';
import { scratchFolder } from './scratchFolder.js';

async function freePort() {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address();
  await once(server.close(), 'close');
  return port;
}

/** PostgreSQL refuses to run as root. */
async function clusterOwner() {
  if (process.getuid?.() !== 0) return undefined;
  const idOfNobody = async (flag) => Number(await runQuietly(['id', flag, 'nobody']));
  return { uid: await idOfNobody('-u'), gid: await idOfNobody('-g') };
}

/** Starts an empty PostgreSQL cluster on loopback. It and its files go when this script ends. */
export async function startCluster(binFolder) {
  const folder = scratchFolder();
  const [data, passwordFile] = [join(folder, 'data'), join(folder, 'password')];
  const password = randomUUID();
  writeFileSync(passwordFile, password);

  const owner = await clusterOwner();
  if (owner) for (const path of [folder, passwordFile]) chownSync(path, owner.uid, owner.gid);
  const options = { ...owner, cwd: folder, env: { LC_ALL: 'C' } };
  await runQuietly(
    [
      join(binFolder, 'initdb'),
      ...[`--pgdata=${data}`, '--username=postgres', `--pwfile=${passwordFile}`, '--auth=scram-sha-256'],
      ...['--encoding=UTF8', '--no-locale', '--no-sync'],
    ],
    options,
  );

  const port = await freePort();
  const settings = {
    port,
    listen_addresses: '127.0.0.1',
    unix_socket_directories: '',
    max_connections: 300,
    fsync: 'off',
  };
  const flags = Object.entries(settings).map(([name, value]) => `--${name}=${value}`);
  const server = startQuietly([join(binFolder, 'postgres'), '-D', data, ...flags], options);

  const isReady = [join(binFolder, 'pg_isready'), '--quiet', '--host=127.0.0.1', `--port=${port}`];
  while ((await run([...isReady, '--username=postgres'])) !== 0) {
    if ((server.child.exitCode ?? server.child.signalCode) !== null)
      throw new Error(`PostgreSQL did not start:\n${server.output()}`);
    await setTimeout(100);
  }
  return `postgres://postgres:${password}@127.0.0.1:${port}/postgres`;
}
