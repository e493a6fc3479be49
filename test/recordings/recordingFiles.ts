import { join } from 'node:path';
import { readXmlFile } from '../../exporter/src/files/readXmlFiles';

export function getRecordingPath(...segments) {
  return join(process.env.TALLY_RECORDINGS_DIRECTORY, ...segments);
}

/** Returns the outermost elements with `tag`, in document order. */
export async function listElements(path, tag) {
  const elements = [];
  await readXmlFile(path, { [tag]: element => elements.push(element) });
  return elements;
}
