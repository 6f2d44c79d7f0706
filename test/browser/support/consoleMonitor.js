/** What Chromium logs for a request or a WebSocket that cannot connect. */
export const NETWORK_FAILURE = /^Failed to load resource: net::|^WebSocket connection to .* failed/;

/** Returns the pattern of what Chromium logs for a response with the HTTP error `status`. */
export const getStatusPattern = (status) => new RegExp(`responded with a status of ${status} `);

/** Collects the console errors, CSP violations and uncaught exceptions of browser contexts. */
export function createConsoleMonitor() {
  const messages = [];
  const allowedPatterns = [];

  return {
    watchContext(context) {
      context.on('weberror', (webError) => messages.push(`Uncaught ${webError.error().stack}`));
      context.on('console', (message) => {
        if (message.type() === 'error')
          messages.push(`${message.text()} ${message.location().url}`);
      });
    },
    /** Declares the errors that the test causes on purpose. */
    allowErrors: (...patterns) => allowedPatterns.push(...patterns),
    getUnexpectedErrors: () =>
      messages.filter((message) => !allowedPatterns.some((pattern) => pattern.test(message))),
  };
}
