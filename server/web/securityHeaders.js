import helmet from 'helmet';

const SELF = "'self'";
const NONE = "'none'";

/** Browsers keep the session token in localStorage, so no script but the app's own may run. */
export function createSecurityHeaders({ publicUrl, crashReportOrigin }) {
  // Older Safari does not count a WebSocket to the page's own host as 'self'.
  const liveOrigin = publicUrl.replace(/^http/, 'ws');

  return helmet({
    contentSecurityPolicy: {
      useDefaults: false,
      directives: {
        defaultSrc: [SELF],
        scriptSrc: [SELF],
        // react-native-web injects inline styles at run time.
        styleSrc: [SELF, "'unsafe-inline'"],
        imgSrc: [SELF, 'data:'],
        connectSrc: [SELF, liveOrigin, crashReportOrigin].filter(Boolean),
        objectSrc: [NONE],
        baseUri: [NONE],
        formAction: [SELF],
        frameAncestors: [NONE],
      },
    },
    xFrameOptions: { action: 'deny' },
  });
}
