import { concurrently } from 'concurrently';
import { spawnSync } from 'node:child_process';

import { printBanner } from './banner';
import { checkPorts, checkServerPackages } from './prerequisites';
import { services, waitUntilReady } from './services';

async function startDevelopment(): Promise<void> {
  await checkPorts();
  checkServerPackages();
  prepareDatabase();
  startServices();
  await Promise.all(services.map(waitUntilReady));
  await printBanner();
}

function prepareDatabase(): void {
  const { status } = spawnSync('poetry -P server run python -m dev.backend.prepare_database', {
    shell: true,
    stdio: 'inherit',
  });
  if (status !== 0) {
    // The script has printed the reason.
    process.exit(1);
  }
}

function startServices(): void {
  const { result } = concurrently(services, {
    killOthersOn: ['success', 'failure'],
    padPrefix: true,
  });
  result.catch(() => process.exit(1));
}

startDevelopment().catch((error: Error) => {
  console.error(error.message);
  process.exit(1);
});
