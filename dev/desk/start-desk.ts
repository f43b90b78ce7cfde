import proxy from '@fastify/http-proxy';
import serveStatic from '@fastify/static';
import { build } from 'esbuild';
import fastify, { type FastifyInstance } from 'fastify';
import { readFile } from 'node:fs/promises';
import { fileURLToPath } from 'node:url';
import type { Backend } from '../server/start-backend';
import { registerOutboxRoutes } from './outbox-routes';
import { registerStaffConsoleRoutes } from './staff-console-routes';

/** Where the browser build of the app comes from. */
type AppSource = { metroUrl: string } | { exportDirectory: string };

const LOOPBACK_HOSTNAMES = ['127.0.0.1', 'localhost'];

function getPagePath(fileName: string): string {
  return fileURLToPath(new URL(`page/${fileName}`, import.meta.url));
}

function registerPageRoutes(desk: FastifyInstance): void {
  desk.get('/', async (_request, reply) =>
    reply.type('text/html').send(await readFile(getPagePath('index.html'))),
  );
  desk.get('/desk/page.css', async (_request, reply) =>
    reply.type('text/css').send(await readFile(getPagePath('page.css'))),
  );
  desk.get('/desk/page.js', async (_request, reply) => {
    const { outputFiles } = await build({
      entryPoints: [getPagePath('main.tsx')],
      bundle: true,
      jsx: 'automatic',
      minify: true,
      write: false,
    });
    return reply.type('text/javascript').send(outputFiles[0]?.text);
  });
}

async function registerAppRoutes(desk: FastifyInstance, app: AppSource | undefined): Promise<void> {
  if (!app) {
    desk.get('/app', () => 'The app is not running here. Start it with: npm run dev');
  } else if ('metroUrl' in app) {
    await desk.register(proxy, { upstream: app.metroUrl, websocket: true, routes: ['/*'] });
  } else {
    await desk.register(serveStatic, { root: app.exportDirectory, index: false });
    desk.get('/app', (_request, reply) => reply.sendFile('index.html'));
  }
}

/** Serves the desk page at `/`, with `/app`, `/api` and the fake provider's `/payments`, on loopback only. */
export async function startDesk(backend: Backend, port: number, app?: AppSource) {
  const desk = fastify({ forceCloseConnections: true });

  // The desk has no login, so a page that rebinds its own host name to loopback must not reach it.
  desk.addHook('onRequest', async ({ hostname }, reply) => {
    if (!LOOPBACK_HOSTNAMES.includes(hostname))
      await reply.code(403).send('The desk answers on loopback only');
  });

  registerPageRoutes(desk);
  registerOutboxRoutes(desk, backend);
  registerStaffConsoleRoutes(desk, backend.staff);
  await desk.register(proxy, {
    upstream: backend.url,
    prefix: '/api',
    websocket: true,
    retryMethods: [],
  });
  await desk.register(proxy, {
    upstream: backend.url,
    prefix: '/desk/staff-api',
    replyOptions: {
      rewriteRequestHeaders: () => ({
        authorization: `Bearer ${backend.settings.STAFF_API_KEY ?? ''}`,
        'staff-name': 'Demo reviewer',
      }),
    },
  });
  await desk.register(proxy, { upstream: backend.payments.url, prefix: '/payments' });
  await registerAppRoutes(desk, app);

  return { url: await desk.listen({ host: '127.0.0.1', port }), stop: () => desk.close() };
}
