import { EventEmitter } from 'node:events';

/**
 * Decouples route handlers, which emit events such as 'meetingMoved', from their listeners.
 * A listener receives `(payload, context)` and must be synchronous.
 */
export function createEventBus(log) {
  const beforeCommitEmitter = new EventEmitter();
  const afterCommitEmitter = new EventEmitter();

  return {
    /** `listener` runs inside the emitting transaction. If it throws, the transaction rolls back. */
    onBeforeCommit(name, listener) {
      beforeCommitEmitter.on(name, listener);
    },

    /** `listener` runs after the commit. If it throws, the error is only logged. */
    onAfterCommit(name, listener) {
      afterCommitEmitter.on(name, (payload, context) => {
        try {
          listener(payload, context);
        } catch (error) {
          log.error({ err: error, event: name }, 'listener failed');
        }
      });
    },

    /** Returns the event buffer of one transaction. Call `flush` after the commit. */
    createBuffer(context) {
      const bufferedEvents = [];
      return {
        emit(name, payload) {
          bufferedEvents.push({ name, payload });
          beforeCommitEmitter.emit(name, payload, context);
        },
        flush() {
          for (const { name, payload } of bufferedEvents) {
            afterCommitEmitter.emit(name, payload, context);
          }
        },
      };
    },
  };
}
