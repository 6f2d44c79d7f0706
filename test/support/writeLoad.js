import { EventEmitter, once } from 'node:events';

const WRITER_COUNT = 4;

/**
 * Creates templates from concurrent writers until `stop` is called or a request fails.
 * `acknowledgedIds` collects the id of every write that got a success response.
 */
export function startWriteLoad({ request }) {
  const acknowledgedIds = [];
  const emitter = new EventEmitter();
  let isStopped = false;

  async function runWriter() {
    while (!isStopped) {
      const { id } = await request('POST', '/templates', { name: 'Load', items: ['Item'] });
      acknowledgedIds.push(id);
      emitter.emit('write');
    }
  }
  const writers = Array.from({ length: WRITER_COUNT }, runWriter);
  const allWritersSettled = Promise.allSettled(writers);

  return {
    acknowledgedIds,
    async waitForWrites(count) {
      while (acknowledgedIds.length < count)
        await Promise.race([once(emitter, 'write'), ...writers]);
    },
    async stop() {
      isStopped = true;
      await allWritersSettled;
    },
  };
}

/** Returns the members of `templateIds` that the server does not have. */
export async function findMissingIds({ request }, templateIds) {
  const { templates } = await request('GET', '/templates');
  const storedIds = new Set(templates.map(({ id }) => id));
  return templateIds.filter((id) => !storedIds.has(id));
}
