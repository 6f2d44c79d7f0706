/** An id can come from the address bar, so each one is escaped. */
const path = (parts, ...ids) => String.raw({ raw: parts }, ...ids.map(encodeURIComponent));

/** One function for each call in docs/api.md. */
export function apiCalls(request) {
  const get = (url, params) => request('get', url, undefined, params);
  const remove = (url, params) => request('delete', url, undefined, params);
  const [post, put, patch] = ['post', 'put', 'patch'].map(
    (method) =>
      (url, body = {}, params) =>
        request(method, url, body, params),
  );

  return {
    health: () => get('/health'),
    requestCode: (email) => post('/auth/code', { email }),
    signIn: (email, code) => post('/auth/session', { email, code }),
    signOut: (options) => remove('/auth/session', options),

    me: () => get('/me'),
    updateMe: (changes) => patch('/me', changes),
    preferences: () => get('/me/preferences'),
    updatePreferences: (changes) => patch('/me/preferences', changes),
    createCalendarFeed: () => post('/me/calendar-feed'),
    deleteCalendarFeed: () => remove('/me/calendar-feed'),
    exportMine: () => get('/me/export'),

    users: () => get('/users'),
    team: () => get('/team'),
    addUser: (person) => post('/users', person),
    setUserActive: (id, active) => patch(path`/users/${id}`, { active }),

    occurrences: (from, to) => get('/occurrences', { from, to, includeCancelled: true }),
    occurrence: (id) => get(path`/occurrences/${id}`),
    cancelOccurrence: (id, options) => remove(path`/occurrences/${id}`, options),
    restoreOccurrence: (id, options) => post(path`/occurrences/${id}/restore`, {}, options),
    carryOver: (id) => post(path`/occurrences/${id}/carry-over`),
    sendRecap: (id) => post(path`/occurrences/${id}/recap`),
    saveNote: (id, note) => put(path`/occurrences/${id}/note`, note),
    tick: (id, itemId, done) => put(path`/occurrences/${id}/agenda/${itemId}/done`, { done }),
    saveOutcome: (id, itemId, text) =>
      put(path`/occurrences/${id}/agenda/${itemId}/outcome`, { text }),

    deletedMeetings: () => get('/meetings', { deleted: true }),
    createMeeting: (meeting) => post('/meetings', meeting),
    updateMeeting: (id, changes, options) => put(path`/meetings/${id}`, changes, options),
    deleteMeeting: (id, options) => remove(path`/meetings/${id}`, options),
    restoreMeeting: (id, options) => post(path`/meetings/${id}/restore`, {}, options),
    handOver: (id, userId) => put(path`/meetings/${id}/organiser`, { userId }),

    addParticipant: (id, userId, options) =>
      put(path`/meetings/${id}/participants/${userId}`, {}, options),
    removeParticipant: (id, userId) => remove(path`/meetings/${id}/participants/${userId}`),
    invite: (id, email, options) => post(path`/meetings/${id}/invitations`, { email }, options),
    withdrawInvitation: (id, invitationId) =>
      remove(path`/meetings/${id}/invitations/${invitationId}`),

    addAgendaItems: (id, occurrenceId, items) =>
      post(path`/meetings/${id}/agenda`, { occurrenceId, items }),
    renameAgendaItem: (id, itemId, title) => patch(path`/meetings/${id}/agenda/${itemId}`, { title }),
    deleteAgendaItem: (id, itemId) => remove(path`/meetings/${id}/agenda/${itemId}`),
    orderAgenda: (id, occurrenceId, itemIds) =>
      put(path`/meetings/${id}/agenda/order`, { occurrenceId, itemIds }),

    myActionItems: (status, cursor) => get('/action-items', { assignee: 'me', status, cursor }),
    createActionItem: (actionItem, options) => post('/action-items', actionItem, options),
    updateActionItem: (id, changes, options) => patch(path`/action-items/${id}`, changes, options),
    deleteActionItem: (id) => remove(path`/action-items/${id}`),

    templates: () => get('/templates'),
    createTemplate: (template) => post('/templates', template),
    updateTemplate: (id, changes) => patch(path`/templates/${id}`, changes),
    deleteTemplate: (id) => remove(path`/templates/${id}`),

    search: (q) => get('/search', { q }),
  };
}
