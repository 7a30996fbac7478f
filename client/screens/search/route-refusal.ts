import { getErrorBody } from '@/api/errors';

/** The server refused the route itself, so that a retry cannot succeed. */
export function isRouteRefusal(error: unknown): boolean {
  const code = getErrorBody(error)?.code;
  return code === 'no_road' || code === 'outside_france' || code === 'route_too_short';
}
