import { ExportError } from '../exportError';

/** An XML element without its empty descendants, which Tally writes as placeholders. */
export interface XmlElement {
  tag: string;
  attributes: Record<string, string | undefined>;
  text: string;
  children: XmlElement[];
  sourceName: string;
  lineNumber: number;
}

/** `vouchers.xml, line 12` */
export function getLocation(element: XmlElement): string {
  return `${element.sourceName}, line ${element.lineNumber}`;
}

export function createLocatedError(
  element: XmlElement,
  message: string,
): ExportError {
  return new ExportError('invalidData', `${getLocation(element)}: ${message}`);
}

export function createValueError(
  field: XmlElement,
  expectedKind: string,
): ExportError {
  return createLocatedError(
    field,
    `${field.tag} is "${field.text.slice(0, 100)}", which is not ${expectedKind}.`,
  );
}

export function findChild(
  element: XmlElement | undefined,
  tag: string,
): XmlElement | undefined {
  return element?.children.find(child => child.tag === tag);
}

/** Returns the descendants at `tagPath`, in document order. */
export function findDescendants(
  element: XmlElement | undefined,
  ...tagPath: string[]
): XmlElement[] {
  return tagPath.reduce(
    (parents, tag) =>
      parents.flatMap(parent =>
        parent.children.filter(child => child.tag === tag),
      ),
    element ? [element] : [],
  );
}

/** V8 keeps a whole input chunk alive for as long as a substring of it is, so retained text must be a copy. */
function copyText(text: string | undefined): string | undefined {
  return text ? Buffer.from(text).toString() : undefined;
}

export function getAttribute(
  element: XmlElement,
  name: string,
): string | undefined {
  return copyText(element.attributes[name]);
}

/** Returns the text of the first child in `tags` that has any. */
export function getText(
  element: XmlElement | undefined,
  ...tags: string[]
): string | undefined {
  return copyText(tags.map(tag => findChild(element, tag)?.text).find(Boolean));
}

/** Joins the non-empty `parts`, or returns undefined if there are none. */
export function joinText(
  parts: (string | undefined)[],
  separator: string,
): string | undefined {
  return copyText(parts.filter(Boolean).join(separator));
}

/** Returns a multi-line field, written as `<TAG.LIST><TAG>line</TAG>…</TAG.LIST>` or as a single `<TAG>`. */
export function getLines(
  element: XmlElement | undefined,
  tag: string,
): string | undefined {
  const lines = findDescendants(element, `${tag}.LIST`, tag).map(
    line => line.text,
  );
  return joinText(lines, '\n') ?? getText(element, tag);
}

/** Returns a field that selects from a list. Some tools strip the marker from its `Not Applicable`. */
export function getSelection(
  element: XmlElement,
  tag: string,
): string | undefined {
  const text = getText(element, tag);
  return text === 'Not Applicable' ? undefined : text;
}

export function getFlag(element: XmlElement, tag: string): boolean | undefined {
  const text = findChild(element, tag)?.text;
  return text ? text.toLowerCase() === 'yes' : undefined;
}
