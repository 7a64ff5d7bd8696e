// Only routes that opt in are limited. Sync and file transfers never do, because a whole office shares one address.
import rateLimit from '@fastify/rate-limit';
import { HOUR_MS, MINUTE_MS } from '../clock.js';

const MAX_USER_REQUESTS_PER_HOUR = 100;

/** Adds `app.rateLimits`, the values for a route's `config.rateLimit`. Counts are per route and per replica. */
export async function registerRateLimits(app, { rateLimitPerMinute }) {
  await app.register(rateLimit, { global: false });
  app.decorate('rateLimits', {
    perAddress: { max: rateLimitPerMinute, timeWindow: MINUTE_MS },
    perUser: { max: MAX_USER_REQUESTS_PER_HOUR, timeWindow: HOUR_MS, keyGenerator: (request) => request.user.id },
  });
}
