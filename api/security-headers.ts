// There is no upgrade-insecure-requests and no HSTS, because a shop's network may have only plain HTTP.
const CONTENT_POLICY = [
  "default-src 'self'",
  // The camera's barcode decoder is WebAssembly.
  "script-src 'self' 'wasm-unsafe-eval'",
  // react-native-web and the printed pages write their styles inline.
  "style-src 'self' 'unsafe-inline'",
  "img-src 'self' data: blob:",
  "media-src 'self' data: blob:",
  "connect-src 'self' data: blob:",
  "object-src 'none'",
  "base-uri 'none'",
  "form-action 'self'",
  "frame-ancestors 'none'",
].join('; ');

/** Sent with every reply. */
export const SECURITY_HEADERS = {
  'content-security-policy': CONTENT_POLICY,
  'cross-origin-resource-policy': 'same-origin',
  'permissions-policy': 'camera=(self), microphone=(), geolocation=()',
  'referrer-policy': 'no-referrer',
  'x-content-type-options': 'nosniff',
  'x-frame-options': 'DENY',
};
