import { server } from './build-server';
import { web } from './build-web';
import { refresh } from './freshness';

/** Builds whatever is missing or stale. */
export default async function build(): Promise<void> {
  await refresh(server);
  await refresh(web);
}
