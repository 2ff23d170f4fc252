// What may stand between a server and its PostgreSQL. Each takes a database's address and gives its own.
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { chmodSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { connect, createServer, type AddressInfo, type Socket } from 'node:net';
import { tmpdir } from 'node:os';
import path from 'node:path';
import type { TestContext } from 'node:test';
import { clusterOwner, freePort } from './cluster.ts';

function atPort(databaseUrl: string, port: number): string {
  return Object.assign(new URL(databaseUrl), { port: String(port) }).href;
}

export async function startPgBouncer(
  t: TestContext,
  databaseUrl: string,
  mode: 'session' | 'transaction',
): Promise<string> {
  const folder = mkdtempSync(path.join(tmpdir(), 'gig-pgbouncer-'));
  chmodSync(folder, 0o755);
  const port = await freePort();
  const settings = [
    '[databases]',
    `* = host=127.0.0.1 port=${new URL(databaseUrl).port} user=postgres`,
    '[pgbouncer]',
    'listen_addr = 127.0.0.1',
    `listen_port = ${port}`,
    'unix_socket_dir =',
    'auth_type = any',
    `pool_mode = ${mode}`,
    `default_pool_size = ${mode === 'session' ? 60 : 12}`,
  ];
  writeFileSync(path.join(folder, 'pgbouncer.ini'), settings.join('\n'));
  const env = { PATH: `/usr/sbin${path.delimiter}${process.env.PATH}` };
  const child = spawn('pgbouncer', ['pgbouncer.ini'], { ...clusterOwner(), env, cwd: folder });
  t.after(() => {
    child.kill();
    rmSync(folder, { recursive: true });
  });
  await new Promise((resolve, reject) => {
    let log = '';
    child.stderr.on('data', (text: Buffer) => (log += text).includes('process up') && resolve(undefined));
    child.on('error', reject).on('close', () => reject(new Error(`PgBouncer ended: ${log}`)));
  });
  return atPort(databaseUrl, port);
}

/** A network that can fall silent: connections stay open, and nothing passes. */
export async function startLine(
  t: TestContext,
  databaseUrl: string,
): Promise<{ url: string; silence(): void }> {
  const sockets: Socket[] = [];
  let isSilent = false;
  const line = createServer({ allowHalfOpen: true }, (near) => {
    const far = connect(Number(new URL(databaseUrl).port), '127.0.0.1');
    for (const socket of [near, far]) sockets.push(socket.on('error', () => undefined));
    if (!isSilent) near.pipe(far).pipe(near);
  }).listen(0, '127.0.0.1');
  await once(line, 'listening');
  t.after(() => {
    line.close();
    for (const socket of sockets) socket.destroy();
  });
  return {
    url: atPort(databaseUrl, (line.address() as AddressInfo).port),
    silence() {
      isSilent = true;
      for (const socket of sockets) socket.unpipe();
    },
  };
}
