import { spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:net';

import { ports } from './addresses';

export function checkServerPackages(): void {
  const result = spawnSync('poetry', ['-C', 'server', 'install', '--dry-run', '--no-ansi'], {
    encoding: 'utf8',
  });
  if (result.error) {
    throw new Error('Poetry is not installed. Install it, then run: poetry -C server install');
  }
  if (result.status !== 0 || /Package operations: (?!0 installs, 0 updates)/.test(result.stdout)) {
    throw new Error('The server’s packages are missing or outdated. Run: poetry -C server install');
  }
}

export async function checkPorts(): Promise<void> {
  for (const [variableName, port] of Object.entries(ports)) {
    if (!Number.isInteger(port) || port < 1 || port > 65535) {
      throw new Error(`${variableName} must be a number from 1 to 65535.`);
    }
    // On macOS, a listener on one of these addresses does not block the other.
    if (!(await canListen(port, '0.0.0.0')) || !(await canListen(port, '127.0.0.1'))) {
      throw new Error(`Port ${port} is in use. Free it, or set ${variableName} to another port.`);
    }
  }
}

async function canListen(port: number, host: string): Promise<boolean> {
  const server = createServer().listen(port, host);
  try {
    await once(server, 'listening');
  } catch {
    return false;
  }
  await once(server.close(), 'close');
  return true;
}
