import { readdirSync } from 'node:fs';

/** Every route under app/, as its files name it: `/`, `/stock/[productId]`, `/+not-found`. */
export function routesInApp() {
  return readdirSync('app', { recursive: true, encoding: 'utf8' })
    .map((file) => `/${file.replaceAll('\\', '/')}`)
    .filter((file) => file.endsWith('.tsx') && !file.endsWith('/_layout.tsx'))
    .map((file) => file.replace(/\/\(.+?\)/g, '').replace(/(\/index)?\.tsx$/, '') || '/')
    .sort();
}

/** Fills a route's parameter with the id that `ids` has for its section. */
export const addressOf = (route, ids) => route.replace(/\[.+?\]/, () => ids[route.split('/')[1]]);
