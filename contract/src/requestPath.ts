import { API_BASE } from './protocol';

type Method = 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';

/** Turns a route's name, such as "GET /clients/:id", and its input into a method and a path. */
export function requestPath(
  name: string,
  { params = {}, query = {} }: { params?: object; query?: object },
): { method: Method; path: string } {
  const [method, pattern = ''] = name.split(' ');
  const values = params as Record<string, string>;
  const path = pattern.replace(/:(\w+)/g, (_, key: string) => encodeURIComponent(values[key] ?? ''));
  const search = Object.entries(query)
    .filter(([, value]) => value !== undefined)
    .map(([key, value]) => `${key}=${encodeURIComponent(String(value))}`)
    .join('&');
  return { method: method as Method, path: `${API_BASE}${path}${search && `?${search}`}` };
}
