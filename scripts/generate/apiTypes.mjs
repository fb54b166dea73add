import { readdirSync } from 'node:fs';
import { compile } from 'json-schema-to-typescript';
import { ErrorBody } from '../../server/platform/http/schemas.js';

/** @import { JSONSchema } from 'json-schema-to-typescript' */

const FEATURES = new URL('../../server/features/', import.meta.url);

/** One type for each schema that a feature's schemas.js exports. */
export async function apiTypes() {
  const schemas = await loadSchemas();
  const names = new Map(
    schemas
      .filter(([, schema]) => schema.properties || schema.enum)
      .map(([name, schema]) => [shapeOf(schema), name]),
  );

  const declarations = schemas.map(([name, schema]) => {
    /** @type {(key: string, part: JSONSchema | null) => unknown} */
    function referByName(key, part) {
      const known = key && part?.type && names.get(shapeOf(part));
      if (!known) return part;
      const tsType = Array.isArray(part.type) ? `(${known} | null)` : known;
      return { tsType, description: part.description };
    }
    return compile(JSON.parse(JSON.stringify(schema, referByName)), name, {
      additionalProperties: false,
      bannerComment: '',
      format: false,
      ignoreMinAndMaxItems: true,
    });
  });
  // Unlike an interface, a type alias can be passed where any record is expected.
  return (await Promise.all(declarations))
    .join('\n')
    .replace(/^export interface (\w+)/gm, 'export type $1 =');
}

/** @returns {Promise<[string, JSONSchema][]>} */
async function loadSchemas() {
  const files = readdirSync(FEATURES, { recursive: true, encoding: 'utf8' })
    .filter((file) => /[\\/]schemas\.js$/.test(file))
    .sort();
  const modules = await Promise.all(files.map((file) => import(new URL(file, FEATURES).href)));
  return [{ ErrorBody }, ...modules]
    .flatMap((exported) => Object.entries(exported))
    .filter(([name]) => /^[A-Z][a-z]/.test(name));
}

/** @param {JSONSchema} schema the same whether or not it is described or nullable */
function shapeOf({ description: _description, type, ...rest }) {
  return JSON.stringify([[type].flat()[0], rest]);
}
