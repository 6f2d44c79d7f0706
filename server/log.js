import pino from 'pino';
import pinoHttp from 'pino-http';

/** Libraries hang what they were working on, such as a request's body, on their errors. */
const describeError = ({ name, code, message, stack }) => ({ name, code, message, stack });

/** One JSON object a line, on standard output unless another `destination` is given. */
export const createLog = (destination) =>
  pino(
    {
      base: null,
      timestamp: pino.stdTimeFunctions.isoTime,
      formatters: { level: (level) => ({ level }) },
      serializers: { err: describeError },
    },
    destination,
  );

/**
 * A request is logged by its route's pattern and never by its address, which can hold search text
 * or a calendar feed's secret. Headers and bodies are left out whole.
 */
const describeRequest = (request, response, { responseTime }) => ({
  method: request.method,
  route: request.route?.path ?? null,
  status: response.statusCode,
  ms: responseTime,
});

export const logRequests = (log) =>
  pinoHttp({
    logger: log,
    serializers: { req: () => undefined, err: describeError },
    wrapSerializers: false,
    customLogLevel: (request, response) => (response.statusCode >= 500 ? 'error' : 'info'),
    customSuccessObject: describeRequest,
    customErrorObject: (request, response, error, timing) =>
      describeRequest(request, response, timing),
  });
