import dayjs from 'dayjs';

const RECURRENCE_INTERVALS = {
  none: { amount: 0, unit: 'day' },
  weekly: { amount: 1, unit: 'week' },
  biweekly: { amount: 2, unit: 'week' },
  monthly: { amount: 1, unit: 'month' },
};

function getFirstStart(today, { schedule, past }) {
  const { amount, unit } = RECURRENCE_INTERVALS[schedule.recurrence];
  const date = today.add(schedule.inDays, 'day').subtract(amount * past.length, unit);
  return dayjs(`${date.format('YYYY-MM-DD')}T${schedule.time}`);
}

async function addAgendaItems({ organiser, seriesId }, occurrenceId, titles) {
  if (titles.length === 0) return [];
  const { items } = await organiser.request('POST', `/meetings/${seriesId}/agenda`, {
    occurrenceId,
    items: titles.map((title) => ({ title })),
  });
  return items;
}

async function seedAgenda(context, occurrenceId, content) {
  const { organiser, seriesId, repeatingItems } = context;
  const { agenda = [], uncovered = [], doneCount } = content;
  const titles = agenda.map(({ title }) => title);
  const ownItems = await addAgendaItems(context, occurrenceId, titles);
  const items = [...repeatingItems.slice(0, -1), ...ownItems, ...repeatingItems.slice(-1)];
  await organiser.request('PUT', `/meetings/${seriesId}/agenda/order`, {
    occurrenceId,
    itemIds: items.map(({ id }) => id),
  });

  const doneItems = items.slice(0, doneCount).filter(({ title }) => !uncovered.includes(title));
  for (const item of doneItems) {
    const route = `/occurrences/${occurrenceId}/agenda/${item.id}`;
    const outcome = agenda.find(({ title }) => title === item.title)?.outcome;
    await organiser.request('PUT', `${route}/done`, { done: true });
    if (outcome) await organiser.request('PUT', `${route}/outcome`, { text: outcome });
  }
}

async function seedActionItem({ organiser, clients, today }, occurrenceId, actionItem) {
  const { title, assignee, dueInDays, done } = actionItem;
  const { id } = await organiser.request('POST', '/action-items', {
    occurrenceId,
    title,
    assigneeId: clients[assignee].user.id,
    dueDate: dueInDays === undefined ? null : today.add(dueInDays, 'day').format('YYYY-MM-DD'),
  });
  if (done) await organiser.request('PATCH', `/action-items/${id}`, { status: 'done' });
}

async function seedOccurrence(context, occurrenceId, content) {
  const { organiser, clients } = context;
  const { cancelled, notes = {}, actionItems = [] } = content;
  const route = `/occurrences/${occurrenceId}`;
  if (cancelled) {
    await organiser.request('DELETE', route);
    return;
  }
  await seedAgenda(context, occurrenceId, content);
  for (const [owner, body] of Object.entries(notes)) {
    await clients[owner].request('PUT', `${route}/note`, { body, baseVersion: 0 });
  }
  for (const actionItem of actionItems) await seedActionItem(context, occurrenceId, actionItem);
}

/** Creates one entry of MEETINGS through the API. `clients` has a signed-in client per person. */
export async function seedMeeting({ clients, today, setTime }, meeting) {
  const { title, location, participants, schedule, invitedEmails = [], next, past } = meeting;
  const organiser = clients[participants[0]];
  const firstStart = getFirstStart(today, meeting);
  const { id: seriesId } = await organiser.request('POST', '/meetings', {
    title,
    location,
    startAt: firstStart.toISOString(),
    durationMin: schedule.durationMin,
    recurrence: schedule.recurrence,
    timeZone: Intl.DateTimeFormat().resolvedOptions().timeZone,
    participantIds: participants.map((key) => clients[key].user.id),
  });
  for (const email of invitedEmails) {
    await organiser.request('POST', `/meetings/${seriesId}/invitations`, { email });
  }

  const context = { organiser, clients, today, seriesId };
  context.repeatingItems = await addAgendaItems(context, null, meeting.repeatingAgenda);
  const range = `from=${firstStart.toISOString()}&to=${today.add(1, 'month').toISOString()}`;
  const listing = await organiser.request('GET', `/occurrences?${range}`);
  const occurrences = listing.occurrences.filter((occurrence) => occurrence.seriesId === seriesId);

  // The clock is set to each past occurrence, so that doneAt and completedAt are in the past too.
  for (const [index, content] of past.toReversed().entries()) {
    setTime(Date.parse(occurrences[index].startAt));
    await seedOccurrence(context, occurrences[index].id, { doneCount: Infinity, ...content });
  }
  setTime(today.valueOf());
  await seedOccurrence(context, occurrences[past.length].id, { doneCount: 0, ...next });
}
