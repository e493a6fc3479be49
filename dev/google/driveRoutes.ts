import { SPREADSHEET_MIME_TYPE } from '@lekhapal/workbook';
import type { FastifyInstance } from 'fastify';
import { authorizeRequest, type Caller } from './authorization';
import { parseDriveQuery } from './driveQuery';
import { applyFieldMask } from './fieldMask';
import type { FakeFile } from './fileStore';
import { createBadRequestError, createStandardError } from './googleError';
import type { GoogleState } from './googleState';
import { SCOPES } from './scopes';

/** Drive may return fewer files than `pageSize`. Short pages expose a client that ignores `nextPageToken`. */
const PAGE_SIZE = 2;
const MAX_PROPERTY_BYTE_COUNT = 124;
const DEFAULT_FILE_FIELDS = 'kind,id,name,mimeType';
const DEFAULT_LIST_FIELDS = `kind,nextPageToken,files(${DEFAULT_FILE_FIELDS})`;

interface DriveRoute {
  Params: { fileId: string };
  Querystring: { q?: string; fields?: string; pageToken?: string };
  Body: {
    name?: string;
    mimeType?: string;
    properties?: Record<string, string>;
  };
}

function validateProperties(properties: Record<string, string> = {}): void {
  for (const [key, value] of Object.entries(properties)) {
    if (Buffer.byteLength(key + value) > MAX_PROPERTY_BYTE_COUNT) {
      throw createBadRequestError(
        `Property ${key} exceeds ${MAX_PROPERTY_BYTE_COUNT} bytes, counting key and value.`,
      );
    }
  }
}

export function registerDriveRoutes(
  app: FastifyInstance,
  { issuer, files }: GoogleState,
): void {
  const readScope = SCOPES.driveMetadataReadonly;

  function buildResource(file: FakeFile): object {
    const hasProperties = Object.keys(file.properties).length > 0;
    return {
      kind: 'drive#file',
      id: file.id,
      name: file.name,
      mimeType: SPREADSHEET_MIME_TYPE,
      trashed: file.trashed,
      createdTime: new Date(file.createdAt).toISOString(),
      modifiedTime: new Date(files.getModifiedTimestamp(file)).toISOString(),
      ...(hasProperties && { properties: file.properties }),
    };
  }

  function buildResponse(
    file: FakeFile,
    fields = DEFAULT_FILE_FIELDS,
  ): unknown {
    return applyFieldMask(buildResource(file), fields);
  }

  /** Drive does not reveal that an inaccessible file exists. */
  function getAccessibleFile(caller: Caller, fileId: string): FakeFile {
    const file = files.getFile(fileId);
    if (!caller.canAccessFile(file)) {
      throw createStandardError('notFound');
    }
    return file;
  }

  app.get<DriveRoute>(
    '/drive/v3/files',
    { config: { operation: 'files.list' } },
    async request => {
      const caller = authorizeRequest(issuer, request, readScope);
      const { q = '', fields = DEFAULT_LIST_FIELDS, pageToken } = request.query;
      const matches = files
        .listFiles()
        .filter(caller.canAccessFile)
        .filter(parseDriveQuery(q));
      const startIndex = Number(pageToken ?? 0);
      const endIndex = startIndex + PAGE_SIZE;
      const page = {
        kind: 'drive#fileList',
        files: matches.slice(startIndex, endIndex).map(buildResource),
        ...(endIndex < matches.length && { nextPageToken: `${endIndex}` }),
      };
      return applyFieldMask(page, fields);
    },
  );

  app.get<DriveRoute>(
    '/drive/v3/files/:fileId',
    { config: { operation: 'files.get' } },
    async request => {
      const caller = authorizeRequest(issuer, request, readScope);
      const file = getAccessibleFile(caller, request.params.fileId);
      return buildResponse(file, request.query.fields);
    },
  );

  app.post<DriveRoute>(
    '/drive/v3/files',
    { config: { operation: 'files.create' } },
    async request => {
      const caller = authorizeRequest(issuer, request);
      const { name = 'Untitled', mimeType, properties } = request.body;
      if (mimeType !== SPREADSHEET_MIME_TYPE) {
        throw createBadRequestError(`Unsupported mimeType: ${mimeType}`);
      }
      validateProperties(properties);
      const file = files.createFile({
        name,
        properties,
        ownerId: caller.userId,
        creatorClientId: caller.clientId,
      });
      return buildResponse(file, request.query.fields);
    },
  );

  app.patch<DriveRoute>(
    '/drive/v3/files/:fileId',
    { config: { operation: 'files.update' } },
    async request => {
      const caller = authorizeRequest(issuer, request);
      const file = getAccessibleFile(caller, request.params.fileId);
      const { name = file.name, properties } = request.body;
      validateProperties(properties);
      file.name = name;
      file.properties = { ...file.properties, ...properties };
      files.recordEdit(file);
      return buildResponse(file, request.query.fields);
    },
  );
}
