import type { Method } from './endpoint';

export function splitRouteName(name: `${Method} /${string}`): { method: Method; path: string } {
  const [method, path] = name.split(' ') as [Method, string];
  return { method, path };
}
