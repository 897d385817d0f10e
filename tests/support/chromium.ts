import { findChromium } from '@/scripts/chromium';

export function chromiumOptions(extraFlags = []) {
  return { executablePath: findChromium(), args: ['--disable-gpu', '--disable-quic', ...extraFlags] };
}
