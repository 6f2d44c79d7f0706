const health = {
  method: 'GET',
  path: '/health',
  open: true,
  handle: ({ db }) => ({ status: db.value(`SELECT 'ok'`) }),
};

/** Every call of the API. */
export const routes = [health];
