import type { FastifyInstance, FastifyRequest } from 'fastify';
import { authorizeRequest } from './authorization';
import { applyBatchUpdate, type UpdateRequest } from './batchUpdate';
import { applyFieldMask } from './fieldMask';
import type { FakeFile } from './fileStore';
import { createStandardError } from './googleError';
import type { GoogleState } from './googleState';
import { readRange } from './readRange';
import { SCOPES } from './scopes';

interface SheetsRoute {
  Params: { spreadsheetId: string };
  Querystring: {
    fields?: string;
    ranges?: string | string[];
    valueRenderOption?: string;
  };
  Body: { requests?: UpdateRequest[] };
}

function buildResource(file: FakeFile): object {
  return {
    spreadsheetId: file.id,
    properties: { title: file.name },
    sheets: file.sheets.map(
      ({ sheetId, title, rowCount, columnCount }, index) => ({
        properties: {
          sheetId,
          title,
          index,
          sheetType: 'GRID',
          gridProperties: { rowCount, columnCount },
        },
      }),
    ),
  };
}

export function registerSheetsRoutes(
  app: FastifyInstance,
  { issuer, files, quotaMeter, maxCellCount }: GoogleState,
): void {
  function openFile(
    request: FastifyRequest<SheetsRoute>,
    access: 'read' | 'write',
  ): FakeFile {
    const readScope =
      access === 'read' ? SCOPES.spreadsheetsReadonly : undefined;
    const caller = authorizeRequest(issuer, request, readScope);
    quotaMeter.consumeQuota(access, caller.userId);
    const file = files.getFile(request.params.spreadsheetId);
    if (!caller.canAccessFile(file)) {
      throw createStandardError('permissionDenied');
    }
    return file;
  }

  app.get<SheetsRoute>(
    '/v4/spreadsheets/:spreadsheetId',
    { config: { operation: 'spreadsheets.get' } },
    async request =>
      applyFieldMask(
        buildResource(openFile(request, 'read')),
        request.query.fields ?? '*',
      ),
  );

  app.get<SheetsRoute>(
    '/v4/spreadsheets/:spreadsheetId/values::batchGet',
    { config: { operation: 'values.batchGet' } },
    async request => {
      const file = openFile(request, 'read');
      const { ranges = [], valueRenderOption } = request.query;
      const valueRanges = [ranges]
        .flat()
        .map(range => readRange(file.sheets, range, valueRenderOption));
      return {
        spreadsheetId: file.id,
        ...(valueRanges.length > 0 && { valueRanges }),
      };
    },
  );

  app.post<SheetsRoute>(
    '/v4/spreadsheets/:spreadsheetId([^:]+)::batchUpdate',
    { config: { operation: 'spreadsheets.batchUpdate' } },
    async request => {
      const file = openFile(request, 'write');
      const { requests = [] } = request.body;
      file.sheets = applyBatchUpdate(file.sheets, requests, maxCellCount);
      files.recordEdit(file);
      return { spreadsheetId: file.id, replies: requests.map(() => ({})) };
    },
  );
}
