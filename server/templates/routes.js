import { z } from 'zod';
import { LIMITS } from '../../domain/limits.js';
import { TEXT_RULES } from '../../domain/text.js';
import { ForbiddenError, NotFoundError } from '../api/errors.js';
import * as field from '../api/fields.js';
import {
  createTemplate,
  deleteTemplate,
  findTemplate,
  listOwnTemplates,
  updateTemplate,
} from './templates.js';

const EditableFields = z.object({
  name: field.text(TEXT_RULES.templateName),
  items: field.array('Items', field.text(TEXT_RULES.agendaItem), {
    max: LIMITS.templateItems,
    maxMessage: `A template can have at most ${LIMITS.templateItems} items`,
    emptyMessage: 'A template needs one or more items',
  }),
});

function requireOwnTemplate(context) {
  const record = findTemplate(context, context.params.id);
  if (!record) throw new NotFoundError('template');
  if (record.ownerId !== context.user.id) throw new ForbiddenError();
  return { template: record.template };
}

export const templateRoutes = [
  {
    method: 'GET',
    path: '/templates',
    handle: (context) => ({ templates: listOwnTemplates(context) }),
  },
  {
    method: 'POST',
    path: '/templates',
    status: 201,
    body: EditableFields.extend({ id: field.clientId }),
    handle: (context) => createTemplate(context, context.body),
  },
  {
    method: 'PATCH',
    path: '/templates/:id',
    guard: requireOwnTemplate,
    body: EditableFields.partial(),
    handle: (context) => updateTemplate(context, context.template, context.body),
  },
  {
    method: 'DELETE',
    path: '/templates/:id',
    guard: requireOwnTemplate,
    handle(context) {
      deleteTemplate(context, context.template.id);
      return context.template;
    },
  },
];
