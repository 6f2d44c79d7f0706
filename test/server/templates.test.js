import assert from 'node:assert/strict';
import { test } from 'node:test';
import { assertError, assertFieldError } from '../support/assertions.js';
import { startTestServer } from '../support/testServer.js';

async function startServerWithTemplate(t) {
  const { createUser } = await startTestServer(t);
  const owner = await createUser('Ruth');
  const colleague = await createUser('Sam');
  const template = await owner.post('/templates', { name: 'Staff', items: ['Prayer', 'Diary'] });
  return { owner, colleague, template };
}

const listTemplates = async (client) => (await client.get('/templates')).templates;

test('templates are listed by name, with their items in order', async (t) => {
  const { owner, template } = await startServerWithTemplate(t);
  const { id } = await owner.post('/templates', { name: ' council ', items: [' Minutes '] });
  assert.deepEqual(await listTemplates(owner), [
    { id, name: 'council', items: ['Minutes'] },
    { id: template.id, name: 'Staff', items: ['Prayer', 'Diary'] },
  ]);
});

test('a template is listed only for its owner', async (t) => {
  const { colleague } = await startServerWithTemplate(t);
  assert.deepEqual(await listTemplates(colleague), []);
});

test('a retry with the same id creates nothing', async (t) => {
  const { owner, template } = await startServerWithTemplate(t);
  await owner.post('/templates', { ...template, name: 'Changed' });
  assert.deepEqual(await listTemplates(owner), [template]);
});

test('the id of another user’s template is rejected', async (t) => {
  const { colleague, template } = await startServerWithTemplate(t);
  assertError(await colleague.send('POST', '/templates', template), 409);
});

test('a template with no items is rejected with the reason', async (t) => {
  const { owner } = await startServerWithTemplate(t);
  const response = await owner.send('POST', '/templates', { name: 'Empty', items: [] });
  assertFieldError(response, 'items', /one or more items/);
});

for (const changes of [{ name: 'Leaders' }, { items: ['Diary', 'Rota'] }]) {
  test(`PATCH with only ${Object.keys(changes)} keeps the other field`, async (t) => {
    const { owner, template } = await startServerWithTemplate(t);
    await owner.patch(`/templates/${template.id}`, changes);
    assert.deepEqual(await listTemplates(owner), [{ ...template, ...changes }]);
  });
}

test('a deleted template is not listed', async (t) => {
  const { owner, template } = await startServerWithTemplate(t);
  await owner.delete(`/templates/${template.id}`);
  assert.deepEqual(await listTemplates(owner), []);
});
