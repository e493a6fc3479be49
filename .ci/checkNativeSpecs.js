// Usage: node checkNativeSpecs.js CODEGEN_DIRECTORY KOTLIN_DIRECTORY
// The modules cannot be compiled without the Android SDK, so this compares their method names and
// parameter types with the generated specs as text.
const assert = require('node:assert');
const { readdirSync, readFileSync } = require('node:fs');
const { join } = require('node:path');

function readSources(directory, extension) {
  return readdirSync(directory, { recursive: true })
    .filter(path => path.endsWith(extension))
    .map(path => readFileSync(join(directory, path), 'utf8'));
}

function listSignatures(source, methodPattern, typePattern) {
  return Array.from(source.matchAll(methodPattern), ([, name, parameters]) => {
    const types = parameters.match(typePattern) ?? [];
    return `${name}(${types.join(', ').toLowerCase()})`;
  }).sort();
}

const [codegenDirectory, kotlinDirectory] = process.argv.slice(2);
const kotlinSources = readSources(kotlinDirectory, '.kt');
const specSources = readSources(codegenDirectory, 'Spec.java');

assert(specSources.length > 0, `No spec was generated in ${codegenDirectory}`);
for (const specSource of specSources) {
  const [, specName] = specSource.match(/abstract class (\w+)/);
  const moduleSource = kotlinSources.find(source =>
    source.includes(`${specName}(`),
  );
  assert(moduleSource, `No Kotlin class extends ${specName}`);
  assert(
    kotlinSources.some(source => source.includes(`${specName}.NAME`)),
    `LekhapalPackage does not register ${specName}`,
  );
  assert.deepStrictEqual(
    listSignatures(
      moduleSource,
      /^ {4}override fun (\w+)\(([^)]*)\)/gm,
      /(?<=: )\w+/g,
    ),
    listSignatures(
      specSource,
      /public abstract \w+ (\w+)\(([^)]*)\)/g,
      /\w+(?= \w+(,|$))/g,
    ),
  );
}
