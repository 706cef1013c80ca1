import { openRepository } from '../storage/repository';

export async function loadHousehold({ repository }) {
  const [pinSet, profiles] = await Promise.all([
    repository.settings.isPinSet(),
    repository.profiles.list(),
  ]);
  return { pinSet, hasProfiles: profiles.length > 0 };
}

/** Turns the device's services into `app`, which every other service takes first. */
export async function startApp({ database, ...device }) {
  const app = { ...device, repository: await openRepository(database) };
  // A receiving app can still be reading an export after the share sheet closes, so it goes now.
  app.files.clearLeftovers().catch(() => {});
  return app;
}
