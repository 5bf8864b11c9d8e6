// Merges server/api/resources/*.yaml into the single contract that both code generators read.
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { parse, stringify } from 'yaml';

type Definitions = Record<string, unknown>;
type Contract = { paths?: Definitions; components?: Record<string, Definitions> };

const API_DIRECTORY = join(__dirname, '../server/api');
const RESOURCE_DIRECTORY = join(API_DIRECTORY, 'resources');
const ROOT_FILE_NAME = 'common.yaml';
const HEADER = '# Generated from resources/*.yaml by `npm run generate`. Edit those files.\n';

function readContract(fileName: string): Contract {
  return parse(readFileSync(join(RESOURCE_DIRECTORY, fileName), 'utf8')) as Contract;
}

function mergeDefinitions(target: Definitions, source: Definitions, fileName: string): void {
  for (const [name, definition] of Object.entries(source)) {
    if (name in target) {
      throw new Error(`${fileName} defines "${name}", which another resource file also defines`);
    }
    target[name] = definition;
  }
}

const { paths = {}, components = {}, ...metadata } = readContract(ROOT_FILE_NAME);
const fileNames = readdirSync(RESOURCE_DIRECTORY).filter((name) => name !== ROOT_FILE_NAME);
for (const fileName of fileNames.sort()) {
  const resource = readContract(fileName);
  mergeDefinitions(paths, resource.paths ?? {}, fileName);
  for (const [kind, definitions] of Object.entries(resource.components ?? {})) {
    mergeDefinitions((components[kind] ??= {}), definitions, fileName);
  }
}
const contract = stringify({ ...metadata, paths, components }, { aliasDuplicateObjects: false });
writeFileSync(join(API_DIRECTORY, 'openapi.yaml'), HEADER + contract);
