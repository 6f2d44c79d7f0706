import * as Sentry from '@sentry/react-native';
import pick from 'lodash/pick';

const EVENT_FIELDS = ['event_id', 'timestamp', 'level', 'platform', 'release', 'sdk', 'debug_meta'];
const FRAME_FIELDS = ['filename', 'function', 'lineno', 'colno', 'in_app'];

/**
 * A report is rebuilt from the fields that cannot hold what people typed: the error's type and where
 * it was thrown. Its message is left out, since a parser's or a store's may quote a note.
 */
const withoutContent = (event) => ({
  ...pick(event, EVENT_FIELDS),
  exception: {
    values: event.exception.values.map(({ type, stacktrace }) => ({
      type,
      stacktrace: { frames: stacktrace?.frames.map((frame) => pick(frame, FRAME_FIELDS)) },
    })),
  },
});

/** Starts the reports, and gives the function that makes one. */
export function startSentry(dsn) {
  Sentry.init({
    dsn,
    // The native layer would send its own reports past `beforeSend`.
    enableNative: false,
    enableAutoSessionTracking: false,
    sendClientReports: false,
    maxBreadcrumbs: 0,
    beforeSend: (event) => (event.exception ? withoutContent(event) : null),
  });
  return Sentry.captureException;
}
