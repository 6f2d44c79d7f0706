import * as Sentry from '@sentry/react-native';
import pick from 'lodash/pick';

const EVENT_FIELDS = ['event_id', 'timestamp', 'level', 'platform', 'release', 'sdk', 'debug_meta'];
const FRAME_FIELDS = ['filename', 'function', 'lineno', 'colno', 'in_app'];

/**
 * Rebuilds `event` from an allowlist of fields that cannot contain user input: the error type and
 * stack frames. The message is dropped, because a parser or storage error may quote a note.
 */
const scrubEvent = (event) => ({
  ...pick(event, EVENT_FIELDS),
  exception: {
    values: event.exception.values.map(({ type, stacktrace }) => ({
      type,
      stacktrace: { frames: stacktrace?.frames.map((frame) => pick(frame, FRAME_FIELDS)) },
    })),
  },
});

/** Initialises Sentry and returns its `captureException`. */
export function startSentry(dsn) {
  Sentry.init({
    dsn,
    // Events from the native SDK would bypass `beforeSend`.
    enableNative: false,
    enableAutoSessionTracking: false,
    sendClientReports: false,
    maxBreadcrumbs: 0,
    beforeSend: (event) => (event.exception ? scrubEvent(event) : null),
  });
  return Sentry.captureException;
}
