const healthRoute = {
  method: 'GET',
  path: '/health',
  isPublic: true,
  handle: ({ db }) => ({ status: db.getValue(`SELECT 'ok'`) }),
};

/** Every route descriptor of the API. */
export const routes = [healthRoute];
