import { fork } from 'node:child_process';
import { once } from 'node:events';
import { join } from 'node:path';

export async function startBackendProcess() {
  const child = fork(join(__dirname, 'backend-process.ts'), { execArgv: ['--import', 'tsx'] });
  const exit = once(child, 'exit').then(([code]) => [{ error: `The backend exited with ${code}` }]);

  async function readReply() {
    const [{ result, error }] = await Promise.race([once(child, 'message'), exit]);
    if (error) throw new Error(error);
    return result;
  }

  return {
    ...(await readReply()),

    /** Runs one of the `commands` of backend-process.ts. Calls must not overlap. */
    runCommand(name, ...parameters) {
      child.send({ name, parameters });
      return readReply();
    },

    async stop() {
      child.disconnect();
      await exit;
    },
  };
}
