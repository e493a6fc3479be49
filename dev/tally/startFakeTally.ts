import { once } from 'node:events';
import {
  createServer,
  type IncomingMessage,
  type ServerResponse,
} from 'node:http';
import type { AddressInfo } from 'node:net';
import { buffer as readBuffer } from 'node:stream/consumers';
import { pipeline } from 'node:stream/promises';
import {
  listCompanyObjects,
  type ObjectRenderer,
  renderFetchedObject,
} from './collectionObjects';
import type { FakeCompany } from './fakeCompany';
import { buildCompanyObject } from './masterObjects';
import { parseTallyRequest, type TallyRequest } from './tallyRequest';
import { generateCollectionResponse, renderErrorResponse } from './tallyXml';

type TallyFault =
  /** An open dialog blocks the server, so no answer comes. */
  | 'dialog'
  | 'disconnect'
  /** The response lacks its last object, and is still valid XML with `STATUS` 1. */
  | 'missingObject'
  /** The response stops before its closing tags. */
  | 'unclosedXml'
  /** Tally answers for its current period. */
  | 'ignoredDates';

interface FakeTally {
  url: string;
  /** The open companies. */
  companies: FakeCompany[];
  requests: TallyRequest[];
  sentByteCount: number;
  /** Runs before each answer. It may edit the companies. */
  interceptRequest?(request: TallyRequest): TallyFault | undefined;
  close(): Promise<void>;
}

interface FakeTallyOptions {
  /** The default is any free port. */
  port?: number;
  /** Extra fields on each voucher line. About 100 give vouchers of the recorded size. */
  unusedFieldCount?: number;
}

function* generateObjects(renderers: ObjectRenderer[]): Generator<string> {
  for (const renderObject of renderers) {
    yield renderObject();
  }
}

function createResponse(
  tally: FakeTally,
  request: TallyRequest,
  fault: TallyFault | undefined,
  unusedFieldCount: number,
): Iterable<string> {
  const company = tally.companies.find(
    ({ books }) => books.company.name === request.companyName,
  );
  if (request.type !== 'Company' && !company) {
    return [
      renderErrorResponse(
        `Could not set 'SVCurrentCompany' to '${request.companyName}'`,
      ),
    ];
  }
  const appliedRequest =
    fault === 'ignoredDates'
      ? { ...request, period: undefined, filterPeriod: undefined }
      : request;
  const renderers =
    company && request.type !== 'Company'
      ? listCompanyObjects(company, appliedRequest, unusedFieldCount)
      : tally.companies.map(
          openCompany => () =>
            renderFetchedObject(request, buildCompanyObject(openCompany)),
        );
  const parts = generateCollectionResponse(
    generateObjects(
      fault === 'missingObject' ? renderers.slice(0, -1) : renderers,
    ),
  );
  return fault === 'unclosedXml' ? [...parts].slice(0, -1) : parts;
}

/** Tally's UTF-16 has no byte order mark, and its UTF-8 loses every character outside ASCII. */
function* encodeResponse(
  parts: Iterable<string>,
  isUtf16: boolean,
): Generator<Buffer> {
  for (const part of parts) {
    yield isUtf16
      ? Buffer.from(part, 'utf16le')
      : Buffer.from(part.replace(/\P{ASCII}/gu, '?'));
  }
}

/** Serves on loopback the collection requests of Tally's XML port. */
export async function startFakeTally({
  port = 0,
  unusedFieldCount = 0,
}: FakeTallyOptions = {}): Promise<FakeTally> {
  async function answerRequest(
    httpRequest: IncomingMessage,
    response: ServerResponse,
  ): Promise<void> {
    const isUtf16 = /charset=utf-16/.test(
      httpRequest.headers['content-type'] ?? '',
    );
    const request = parseTallyRequest(
      (await readBuffer(httpRequest)).toString(isUtf16 ? 'utf16le' : 'utf8'),
    );
    if (!request) {
      response.end('<RESPONSE>Unknown Request, cannot be processed</RESPONSE>');
      return;
    }
    tally.requests.push(request);
    const fault = tally.interceptRequest?.(request);
    if (fault === 'disconnect') {
      response.destroy();
    } else if (fault !== 'dialog') {
      response.setHeader(
        'Content-Type',
        `text/xml; charset=${isUtf16 ? 'utf-16' : 'utf-8'}`,
      );
      await pipeline(
        encodeResponse(
          createResponse(tally, request, fault, unusedFieldCount),
          isUtf16,
        ),
        response,
      );
    }
  }

  const server = createServer((request, response) => {
    answerRequest(request, response).catch(error => response.destroy(error));
  });
  server.on('connection', socket =>
    socket.on('close', () => {
      tally.sentByteCount += socket.bytesWritten;
    }),
  );
  await once(server.listen(port, '127.0.0.1'), 'listening');
  const tally: FakeTally = {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    companies: [],
    requests: [],
    sentByteCount: 0,
    async close() {
      server.close().closeAllConnections();
      await once(server, 'close');
    },
  };
  return tally;
}
