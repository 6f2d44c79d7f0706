/** Template tag that URL-encodes each id, since an id can come from the address bar. */
const encodePath = (parts, ...ids) => String.raw({ raw: parts }, ...ids.map(encodeURIComponent));

/** Returns one function for each endpoint of docs/api.md that the app uses. */
export function createEndpoints(sendRequest) {
  const get = (url, query) => sendRequest('get', url, undefined, query);
  const post = (url, body, query) => sendRequest('post', url, body ?? {}, query);
  const put = (url, body, query) => sendRequest('put', url, body, query);
  const patch = (url, body, query) => sendRequest('patch', url, body, query);
  const remove = (url, query) => sendRequest('delete', url, undefined, query);

  return {
    getHealth: () => get('/health'),
    requestCode: (email) => post('/auth/code', { email }),
    createSession: (email, code) => post('/auth/session', { email, code }),
    deleteSession: (query) => remove('/auth/session', query),

    getMe: () => get('/me'),
    updateMe: (changes) => patch('/me', changes),
    getPreferences: () => get('/me/preferences'),
    updatePreferences: (changes) => patch('/me/preferences', changes),
    createCalendarFeed: () => post('/me/calendar-feed'),
    deleteCalendarFeed: () => remove('/me/calendar-feed'),
    getExport: () => get('/me/export'),

    listUsers: () => get('/users'),
    getTeam: () => get('/team'),
    createUser: (user) => post('/users', user),
    setUserActive: (id, active) => patch(encodePath`/users/${id}`, { active }),

    listOccurrences: (from, to) => get('/occurrences', { from, to, includeCancelled: true }),
    getOccurrence: (id) => get(encodePath`/occurrences/${id}`),
    cancelOccurrence: (id, query) => remove(encodePath`/occurrences/${id}`, query),
    restoreOccurrence: (id, query) => post(encodePath`/occurrences/${id}/restore`, {}, query),
    carryOverAgenda: (id) => post(encodePath`/occurrences/${id}/carry-over`),
    sendRecap: (id) => post(encodePath`/occurrences/${id}/recap`),
    saveNote: (id, note) => put(encodePath`/occurrences/${id}/note`, note),
    setAgendaItemDone: (id, itemId, done) =>
      put(encodePath`/occurrences/${id}/agenda/${itemId}/done`, { done }),
    saveOutcome: (id, itemId, text) =>
      put(encodePath`/occurrences/${id}/agenda/${itemId}/outcome`, { text }),

    listDeletedMeetings: () => get('/meetings', { deleted: true }),
    createMeeting: (meeting) => post('/meetings', meeting),
    updateMeeting: (id, changes, query) => put(encodePath`/meetings/${id}`, changes, query),
    deleteMeeting: (id, query) => remove(encodePath`/meetings/${id}`, query),
    restoreMeeting: (id, query) => post(encodePath`/meetings/${id}/restore`, {}, query),
    setOrganiser: (id, userId) => put(encodePath`/meetings/${id}/organiser`, { userId }),

    addParticipant: (id, userId, query) =>
      put(encodePath`/meetings/${id}/participants/${userId}`, {}, query),
    removeParticipant: (id, userId) => remove(encodePath`/meetings/${id}/participants/${userId}`),
    createInvitation: (id, email, query) =>
      post(encodePath`/meetings/${id}/invitations`, { email }, query),
    deleteInvitation: (id, invitationId) =>
      remove(encodePath`/meetings/${id}/invitations/${invitationId}`),

    addAgendaItems: (id, occurrenceId, items) =>
      post(encodePath`/meetings/${id}/agenda`, { occurrenceId, items }),
    renameAgendaItem: (id, itemId, title) =>
      patch(encodePath`/meetings/${id}/agenda/${itemId}`, { title }),
    deleteAgendaItem: (id, itemId) => remove(encodePath`/meetings/${id}/agenda/${itemId}`),
    reorderAgenda: (id, occurrenceId, itemIds) =>
      put(encodePath`/meetings/${id}/agenda/order`, { occurrenceId, itemIds }),

    listMyActionItems: (status, cursor) => get('/action-items', { assignee: 'me', status, cursor }),
    createActionItem: (actionItem, query) => post('/action-items', actionItem, query),
    updateActionItem: (id, changes, query) =>
      patch(encodePath`/action-items/${id}`, changes, query),
    deleteActionItem: (id) => remove(encodePath`/action-items/${id}`),

    listTemplates: () => get('/templates'),
    createTemplate: (template) => post('/templates', template),
    updateTemplate: (id, changes) => patch(encodePath`/templates/${id}`, changes),
    deleteTemplate: (id) => remove(encodePath`/templates/${id}`),

    searchMeetings: (text) => get('/search', { q: text }),
  };
}
