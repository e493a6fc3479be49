// Usage: node checkBundleSources.js SOURCE_MAP
const assert = require('node:assert');
const { readFileSync } = require('node:fs');
const { relative } = require('node:path');

const DEVELOPMENT_PATH = /^(dev|test|bench)\/|\.test\.tsx?$/;

const { sources } = JSON.parse(readFileSync(process.argv[2], 'utf8'));
const paths = sources.map(source => relative('.', source));
const developmentPaths = paths.filter(path => DEVELOPMENT_PATH.test(path));

assert(paths.includes('index.js'), 'The source map does not list index.js');
assert(
  developmentPaths.length === 0,
  `The release bundle contains ${developmentPaths.join(', ')}`,
);
