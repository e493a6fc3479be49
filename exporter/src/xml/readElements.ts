/* eslint-disable no-control-regex -- Tally writes control characters. */
import { type Readable, Writable } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import { DecodeStream } from 'encoding-sniffer';
import { SaxesParser } from 'saxes';
import { ExportError } from '../exportError';
import type { XmlElement } from './element';

interface XmlSource {
  /** Locates errors: a file path, or a description of a request. */
  name: string;
  stream: Readable;
  /** Applies when the stream has no byte order mark and declares no encoding. */
  defaultEncoding: 'utf-8' | 'utf-16le';
}

/** Receives each outermost element that has one of these tags. */
export type ElementHandlers = Record<string, (element: XmlElement) => void>;

export class XmlSyntaxError extends ExportError {}

/** Tally prefixes its built-in values with this character. */
const RESERVED_MARKER = '\x04';
const EMPTY_VALUE_PATTERN =
  /^\x04\s*(Primary|Not Applicable|Not Found|End of List)$/;

/** Excludes NUL, so that UTF-16 decoded as UTF-8 is a syntax error instead of corrupt text. */
const CONTROL_CHARACTER_PATTERN =
  /[\x01-\x08\x0b\x0c\x0e-\x1f\x7f-\x9f\ufffe\uffff]/g;

function sanitizeChunk(chunk: string): string {
  return chunk
    .replaceAll(RESERVED_MARKER, '&#4;')
    .replace(CONTROL_CHARACTER_PATTERN, '');
}

function cleanFieldText(text: string): string {
  return EMPTY_VALUE_PATTERN.test(text.trim())
    ? ''
    : text.replace(CONTROL_CHARACTER_PATTERN, '').trim();
}

/** A response's header counts objects under their own tags, as in `<LEDGER>0</LEDGER>`. */
function isCounterOrEmpty({ attributes, children, text }: XmlElement): boolean {
  return !attributes.NAME && children.length === 0 && /^\d*$/.test(text);
}

function createParser(
  sourceName: string,
  handlers: ElementHandlers,
): SaxesParser {
  const parser = new SaxesParser({
    defaultXMLVersion: '1.1',
    forceXMLVersion: true,
    position: false,
    // Tally does not declare its `UDF:` prefix.
    xmlns: false,
  });
  const openElements: XmlElement[] = [];

  function appendText(text: string): void {
    const element = openElements.at(-1);
    if (element?.children.length === 0) {
      element.text += text;
    }
  }

  parser.on('opentag', ({ name: tag, attributes }) => {
    if (openElements.length > 0 || Object.hasOwn(handlers, tag)) {
      openElements.push({
        tag,
        attributes,
        text: '',
        children: [],
        sourceName,
        lineNumber: parser.line,
      });
    }
  });
  parser.on('text', appendText);
  parser.on('cdata', appendText);
  parser.on('closetag', () => {
    const element = openElements.pop();
    if (!element) {
      return;
    }
    element.text = cleanFieldText(element.text);
    const parent = openElements.at(-1);
    if (parent && (element.text !== '' || element.children.length > 0)) {
      parent.children.push(element);
    } else if (!parent && !isCounterOrEmpty(element)) {
      element.attributes.NAME &&= cleanFieldText(element.attributes.NAME);
      handlers[element.tag](element);
    }
  });
  parser.on('error', error => {
    // saxes keeps a reference that no XML version allows, such as `&#0;`, as text.
    if (error.message.startsWith('malformed character entity')) {
      return;
    }
    throw new XmlSyntaxError(
      'invalidData',
      `${sourceName}, line ${parser.line}: this is not complete, valid XML (${error.message.slice(0, 100)}). Export it again from Tally in XML format.`,
    );
  });
  return parser;
}

/** Streams `source` through `handlers`, holding one element in memory at a time. */
export async function readElements(
  source: XmlSource,
  handlers: ElementHandlers,
): Promise<void> {
  const parser = createParser(source.name, handlers);
  const parserStream = new Writable({
    decodeStrings: false,
    write(chunk: string, _encoding, callback): void {
      try {
        parser.write(sanitizeChunk(chunk));
      } catch (error) {
        return callback(error as Error);
      }
      callback();
    },
  });
  await pipeline(
    source.stream,
    new DecodeStream({ defaultEncoding: source.defaultEncoding }),
    parserStream,
  );
  parser.close();
}
