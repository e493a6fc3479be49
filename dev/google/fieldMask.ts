/** Expands `a,b(c,d.e)` to the paths `[a]`, `[b, c]` and `[b, d, e]`. */
function parseFieldPaths(fields: string): string[][] {
  const innermostGroup = /([\w./]+)\(([^()]*)\)/;
  let text = fields.replaceAll(' ', '');
  while (innermostGroup.test(text)) {
    text = text.replace(innermostGroup, (_, parent: string, children: string) =>
      children
        .split(',')
        .map(child => `${parent}.${child}`)
        .join(','),
    );
  }
  return text.split(',').map(path => path.split(/[./]/));
}

function selectPaths(value: unknown, paths: string[][]): unknown {
  if (paths.some(([name]) => name === undefined || name === '*')) {
    return value;
  }
  if (Array.isArray(value)) {
    return value.map(element => selectPaths(element, paths));
  }
  const entries = Object.entries(value ?? {}).flatMap(([key, child]) => {
    const childPaths = paths
      .filter(([name]) => name === key)
      .map(path => path.slice(1));
    return childPaths.length > 0 ? [[key, selectPaths(child, childPaths)]] : [];
  });
  return Object.fromEntries(entries);
}

/** Returns the partial response that Google's `fields` parameter selects. */
export function applyFieldMask(resource: object, fields: string): unknown {
  return selectPaths(resource, parseFieldPaths(fields));
}
