import type { Middleware } from 'koa';
import helmet from 'koa-helmet';
import type { Config } from '../config';

const SELF = "'self'";
const NONE = "'none'";

export const isHttps = ({ publicUrl }: Config): boolean => publicUrl?.startsWith('https:') ?? false;

export const securityHeaders = (config: Config): Middleware =>
  helmet({
    contentSecurityPolicy: {
      useDefaults: false,
      directives: {
        defaultSrc: [SELF],
        // Label and barcode reading run WebAssembly, in workers that start from a blob.
        scriptSrc: [SELF, "'wasm-unsafe-eval'"],
        workerSrc: [SELF, 'blob:'],
        // react-native-web writes its styles into the page.
        styleSrc: [SELF, "'unsafe-inline'"],
        imgSrc: [SELF, 'blob:', 'data:'],
        fontSrc: [SELF, 'data:'],
        mediaSrc: [SELF, 'blob:'],
        connectSrc: [SELF, 'blob:', 'data:', ...(config.appSentryOrigin ? [config.appSentryOrigin] : [])],
        objectSrc: [NONE],
        baseUri: [NONE],
        formAction: [SELF],
        frameAncestors: [NONE],
      },
    },
    strictTransportSecurity: isHttps(config) && { includeSubDomains: false },
    xFrameOptions: { action: 'deny' },
  });
