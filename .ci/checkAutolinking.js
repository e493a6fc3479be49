// Usage: node checkAutolinking.js CONFIG_JSON, the output of `react-native config`.
// That command skips a library with an invalid configuration and still exits with 0.
const assert = require('node:assert');
const { existsSync } = require('node:fs');
const { dependencies } = require('../package.json');

const config = require(process.argv[2]);

function hasAndroidCode(packageName) {
  return ['android', 'platforms/android'].some(directory =>
    existsSync(`node_modules/${packageName}/${directory}/src`),
  );
}

const unlinkedPackages = Object.keys(dependencies)
  .filter(hasAndroidCode)
  .filter(packageName => !config.dependencies[packageName]?.platforms.android);

assert.equal(config.project.android.applicationId, 'app.lekhapal');
assert(
  unlinkedPackages.length === 0,
  `Not autolinked: ${unlinkedPackages.join(', ')}`,
);
