import { startTestBackend } from './start-test-backend';

/** Gives a jest file one backend. Tests stay independent by each creating customers of their own. */
export function setUpBackend(environment = {}, services = {}) {
  const backend = {};

  beforeAll(async () => {
    Object.assign(backend, await startTestBackend(environment, services));
  });
  afterEach(() => backend.resetStandIns());
  afterAll(() => backend.stop());

  return backend;
}
