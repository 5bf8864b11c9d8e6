// Fails if a phone bundle exported with source maps holds a module from dev/.
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

const EXPECTED_BUNDLE_COUNT = 2;

function listSources(sourceMapPath: string): string[] {
  return (JSON.parse(readFileSync(sourceMapPath, 'utf8')) as { sources: string[] }).sources;
}

function isDevelopmentSource(source: string): boolean {
  return !source.includes('node_modules/') && /(^|\/)dev\//.test(source);
}

const exportDirectory = process.argv[2] ?? 'dist';
const sourceMapPaths = readdirSync(exportDirectory, { recursive: true, encoding: 'utf8' })
  .filter((path) => path.endsWith('.map'))
  .map((path) => join(exportDirectory, path));
if (sourceMapPaths.length !== EXPECTED_BUNDLE_COUNT) {
  throw new Error(
    `Found ${sourceMapPaths.length} source maps in ${exportDirectory}, expected ${EXPECTED_BUNDLE_COUNT}`,
  );
}
const developmentSources = sourceMapPaths.flatMap(listSources).filter(isDevelopmentSource);
if (developmentSources.length > 0) {
  throw new Error(`The production bundles hold ${developmentSources.join(', ')}`);
}
console.log('The iOS and Android bundles hold nothing from dev/.');
