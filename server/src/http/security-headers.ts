import { secureHeaders } from 'hono/secure-headers';

const SELF = "'self'";
const NONE = "'none'";

export const setSecurityHeaders = secureHeaders({
  contentSecurityPolicy: {
    defaultSrc: [SELF],
    // SQLite runs as WebAssembly.
    scriptSrc: [SELF, "'wasm-unsafe-eval'"],
    // react-native-web inserts its style sheets at run time.
    styleSrc: [SELF, "'unsafe-inline'"],
    // Picked and cached files are read from object and data URLs.
    imgSrc: [SELF, 'blob:', 'data:'],
    mediaSrc: [SELF, 'blob:'],
    connectSrc: [SELF, 'blob:', 'data:'],
    baseUri: [NONE],
    formAction: [NONE],
    frameAncestors: [NONE],
  },
  // The app may be served from another origin than the API, and shows its signed media.
  crossOriginResourcePolicy: 'cross-origin',
  // Subdomains are left out, since they may belong to other services of the operator.
  strictTransportSecurity: 'max-age=15552000',
  xFrameOptions: 'DENY',
});
