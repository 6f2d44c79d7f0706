import { EventEmitter } from 'node:events';

/**
 * Handlers state facts, such as 'meetingMoved', and know nothing of who listens. A listener gets
 * `(fact, call)` and must be synchronous.
 */
export function createEvents(log) {
  const inside = new EventEmitter();
  const after = new EventEmitter();

  return {
    /** The listener's writes commit with their cause, and what it throws refuses the request. */
    inTransaction(name, listener) {
      inside.on(name, listener);
    },

    /** The change is stored by then, so a listener's failure is only logged. */
    afterCommit(name, listener) {
      after.on(name, (fact, call) => {
        try {
          listener(fact, call);
        } catch (error) {
          log.error({ err: error, fact: name }, 'listener failed');
        }
      });
    },

    /** The facts of one call: `emit` each as it happens, then say that they are `committed`. */
    begin(call) {
      const facts = [];
      return {
        emit(name, fact) {
          facts.push([name, fact]);
          inside.emit(name, fact, call);
        },
        committed() {
          for (const [name, fact] of facts) after.emit(name, fact, call);
        },
      };
    },
  };
}
