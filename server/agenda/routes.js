import { z } from 'zod';
import { LIMITS } from '../../domain/limits.js';
import { TEXT_RULES } from '../../domain/text.js';
import {
  createOccurrenceGuard,
  createSeriesGuard,
  requireOccurrenceInSeries,
} from '../access/guards.js';
import * as field from '../api/fields.js';
import { carryOverAgenda } from './carryOver.js';
import {
  addAgendaItems,
  AGENDA_LIMIT_MESSAGE,
  deleteAgendaItem,
  listAgendaItems,
  renameAgendaItem,
  requireAgendaItem,
} from './items.js';
import { reorderAgenda } from './order.js';
import { updateAgendaRecord } from './records.js';

const ITEM_LIMIT = { max: LIMITS.agendaItems, maxMessage: AGENDA_LIMIT_MESSAGE };
const Title = field.text(TEXT_RULES.agendaItem);
const NewItem = z.object({ id: field.clientId, title: Title }, 'Each item needs a title');
/** Null means every occurrence of the series. */
const OccurrenceId = field.id('occurrenceId').nullable();

function requireBodyOccurrence(context) {
  const { occurrenceId } = context.body;
  if (occurrenceId === null) return null;
  return requireOccurrenceInSeries(context, context.series, occurrenceId);
}

const getAgendaItem = (context, occurrenceId, itemId) =>
  listAgendaItems(context, context.series.id, occurrenceId).find(({ id }) => id === itemId);

const emitChange = ({ emit, series }) => emit('meetingChanged', { seriesId: series.id });

function handleRecordChange(context, changes) {
  const { occurrence, params } = context;
  updateAgendaRecord(context, occurrence, params.itemId, changes);
  emitChange(context);
  return getAgendaItem(context, occurrence.id, params.itemId);
}

export const agendaRoutes = [
  {
    method: 'POST',
    path: '/meetings/:id/agenda',
    status: 201,
    guard: createSeriesGuard('editAgenda'),
    body: z.object({
      occurrenceId: OccurrenceId,
      items: field.array('items', NewItem, {
        ...ITEM_LIMIT,
        emptyMessage: 'At least one agenda item is needed',
      }),
    }),
    handle(context) {
      const { series, body } = context;
      const ids = addAgendaItems(context, series.id, requireBodyOccurrence(context), body.items);
      emitChange(context);
      const agenda = listAgendaItems(context, series.id, body.occurrenceId);
      return { items: agenda.filter(({ id }) => ids.includes(id)) };
    },
  },
  {
    method: 'PUT',
    path: '/meetings/:id/agenda/order',
    guard: createSeriesGuard('editAgenda'),
    body: z.object({
      occurrenceId: OccurrenceId,
      itemIds: field.array('itemIds', field.id('An item id'), ITEM_LIMIT),
    }),
    handle(context) {
      const { series, body } = context;
      requireBodyOccurrence(context);
      reorderAgenda(context, series.id, body.occurrenceId, body.itemIds);
      emitChange(context);
    },
  },
  {
    method: 'PATCH',
    path: '/meetings/:id/agenda/:itemId',
    guard: createSeriesGuard('editAgenda'),
    body: z.object({ title: Title }),
    handle(context) {
      const { series, params, body } = context;
      const item = requireAgendaItem(context, series.id, params.itemId);
      renameAgendaItem(context, item, body.title);
      emitChange(context);
      return getAgendaItem(context, item.occurrenceId, item.id);
    },
  },
  {
    method: 'DELETE',
    path: '/meetings/:id/agenda/:itemId',
    guard: createSeriesGuard('editAgenda'),
    handle(context) {
      const { series, params } = context;
      deleteAgendaItem(context, requireAgendaItem(context, series.id, params.itemId));
      emitChange(context);
    },
  },
  {
    method: 'PUT',
    path: '/occurrences/:id/agenda/:itemId/done',
    guard: createOccurrenceGuard('tickAgenda'),
    body: z.object({ done: field.boolean('done') }),
    handle: (context) => handleRecordChange(context, { done: context.body.done }),
  },
  {
    method: 'PUT',
    path: '/occurrences/:id/agenda/:itemId/outcome',
    guard: createOccurrenceGuard('editAgenda'),
    body: z.object({ text: field.text(TEXT_RULES.outcome) }),
    handle: (context) => handleRecordChange(context, { outcome: context.body.text }),
  },
  {
    method: 'POST',
    path: '/occurrences/:id/carry-over',
    guard: createOccurrenceGuard('editAgenda'),
    handle(context) {
      const result = carryOverAgenda(context, context.series, context.occurrence);
      emitChange(context);
      return result;
    },
  },
];
