import { seedDemoFamily } from '../../../dev/demoFamily';
import { buildBackup } from '../../../src/services/backup/build';
import { startTestApp } from '../../support/testApp';

/** Runs `live(app)` through the real services, and gives the result as a file to pick. */
export async function backupAfter(live) {
  const app = await startTestApp();
  await live(app);
  const { name, mimeType, chunks } = await buildBackup(app);
  return { name, mimeType, buffer: Buffer.concat(chunks) };
}

export const demoBackup = () => backupAfter(seedDemoFamily);
