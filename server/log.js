import pino from 'pino';
import pinoHttp from 'pino-http';

/** Selects fields by name, because libraries attach data such as the request body to errors. */
const serializeError = ({ name, code, message, stack }) => ({ name, code, message, stack });

/** Writes JSON lines to `destination`, which defaults to stdout. */
export const createLog = (destination) =>
  pino(
    {
      base: null,
      timestamp: pino.stdTimeFunctions.isoTime,
      formatters: { level: (level) => ({ level }) },
      serializers: { err: serializeError },
    },
    destination,
  );

/**
 * Logs the route pattern instead of the URL, which can contain search text or a calendar feed
 * secret. Headers and bodies are omitted.
 */
const serializeRequest = (request, response, { responseTime }) => ({
  method: request.method,
  route: request.route?.path ?? null,
  status: response.statusCode,
  ms: responseTime,
});

export const createRequestLogger = (log) =>
  pinoHttp({
    logger: log,
    serializers: { req: () => undefined, err: serializeError },
    wrapSerializers: false,
    customLogLevel: (request, response) => (response.statusCode >= 500 ? 'error' : 'info'),
    customSuccessObject: serializeRequest,
    customErrorObject: (request, response, error, timing) =>
      serializeRequest(request, response, timing),
  });
