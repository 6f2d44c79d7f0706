import { buildExportText } from './exportText.js';

export const exportRoutes = [
  {
    method: 'GET',
    path: '/me/export',
    headers: {
      'Content-Type': 'text/plain; charset=utf-8',
      'Content-Disposition': 'attachment; filename="vestry-notes.txt"',
    },
    handle: buildExportText,
  },
];
