import { once } from 'node:events';
import { type IncomingMessage, request as createHttpRequest } from 'node:http';
import { ExportError, getErrorCode } from '../exportError';
import { getText, type XmlElement } from '../xml/element';
import { readElements, XmlSyntaxError } from '../xml/readElements';
import { buildRequestXml, type CollectionRequest } from './requestXml';

export interface TallyConnection {
  url: string;
  /** The socket's idle timeout. */
  timeoutMs: number;
}

const BYTE_ORDER_MARK = '\ufeff';

/** The response lacks objects, or the books changed between two requests. */
export class IncompleteResponseError extends ExportError {
  constructor(subject: string) {
    super(
      'tally',
      `Tally sent an incomplete list of ${subject}. Nothing was changed. If this repeats, restart Tally.`,
    );
  }
}

function createTimeoutError({ timeoutMs }: TallyConnection): ExportError {
  return new ExportError(
    'tally',
    `Tally did not answer for ${timeoutMs / 1000} seconds. Close any dialog or message box that is open in Tally. For very large books, raise --timeout.`,
  );
}

function createUnreachableError(
  { url }: TallyConnection,
  code: string,
): ExportError {
  return new ExportError(
    'tally',
    `Cannot reach Tally at ${url} (${code}). If Tally is closed, open it. If it is open, its port is off: ` +
      `in F1 Help > Settings > Connectivity, set "TallyPrime acts as" to Both and the port to ${new URL(url).port}, then restart Tally.`,
  );
}

function createUnexpectedResponseError(url: string): ExportError {
  return new ExportError(
    'tally',
    `The program at ${url} did not answer as Tally does. Check Tally's port and --tally-url.`,
  );
}

async function readResponse(
  response: IncomingMessage,
  { url }: TallyConnection,
  objectType: string,
  handleObject: (element: XmlElement) => void,
): Promise<void> {
  if (response.statusCode !== 200) {
    response.destroy();
    throw createUnexpectedResponseError(url);
  }
  let status: string | undefined;
  const isUtf16 = /utf-16/i.test(response.headers['content-type'] ?? '');
  await readElements(
    {
      name: `Tally's ${objectType} list`,
      stream: response,
      defaultEncoding: isUtf16 ? 'utf-16le' : 'utf-8',
    },
    {
      [objectType.toUpperCase()]: handleObject,
      HEADER: header => {
        status = getText(header, 'STATUS');
      },
      LINEERROR: ({ text }) => {
        throw new ExportError('tally', `Tally refused a request: ${text}`);
      },
    },
  );
  if (status !== '1') {
    throw createUnexpectedResponseError(url);
  }
}

/** Streams the objects of one collection. Tally serves one request at a time, so await each call. */
export async function requestCollection(
  connection: TallyConnection,
  request: CollectionRequest,
  handleObject: (element: XmlElement) => void,
): Promise<void> {
  // Tally answers in the request's encoding, and its UTF-8 loses ₹ and Devanagari.
  const body = Buffer.from(
    BYTE_ORDER_MARK + buildRequestXml(request),
    'utf16le',
  );
  const timeoutController = new AbortController();
  const httpRequest = createHttpRequest(connection.url, {
    method: 'POST',
    headers: {
      'Content-Type': 'text/xml;charset=utf-16',
      'Content-Length': body.length,
    },
    agent: false,
    timeout: connection.timeoutMs,
    signal: timeoutController.signal,
  });
  httpRequest.on('timeout', () => timeoutController.abort()).end(body);
  try {
    const [response] = await once(httpRequest, 'response');
    httpRequest.on('error', error => response.destroy(error));
    await readResponse(response, connection, request.type, handleObject);
  } catch (error) {
    const code = getErrorCode(error);
    if (timeoutController.signal.aborted) {
      throw createTimeoutError(connection);
    }
    if (error instanceof XmlSyntaxError || code === 'ECONNRESET') {
      throw new IncompleteResponseError(`${request.type} records`);
    }
    throw code ? createUnreachableError(connection, code) : error;
  }
}
