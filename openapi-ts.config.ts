import { defineConfig } from '@hey-api/openapi-ts';

/** The objects that a pull sends without their default values. */
const COMPACT_SCHEMA_NAMES = ['ItemResponse', 'AttachmentResponse', 'Charge', 'PriceChange', 'EarlierAmount', 'Task'];

interface ObjectSchema {
  required?: string[];
  properties: Record<string, { default?: unknown }>;
}

/** FastAPI drops `default: null` from the document. */
function restoreNullDefaults(schema: unknown): void {
  const { required = [], properties } = schema as ObjectSchema;
  for (const [name, property] of Object.entries(properties)) {
    if (!required.includes(name)) property.default ??= null;
  }
}

export default defineConfig({
  input: './server/openapi.json',
  // A running Metro loses track of a directory that is deleted and created again.
  output: { path: 'src/api/generated', clean: false },
  parser: { patch: { schemas: Object.fromEntries(COMPACT_SCHEMA_NAMES.map((name) => [name, restoreNullDefaults])) } },
  plugins: [
    { name: '@hey-api/client-axios', throwOnError: true },
    '@hey-api/typescript',
    // A class bound to a client, so that one test can run several devices with their own tokens.
    { name: '@hey-api/sdk', client: false, operations: { strategy: 'single', containerName: 'Sdk' } },
    {
      name: 'zod',
      compatibilityVersion: 3,
      requests: false,
      responses: false,
      '~resolvers': {
        // The server counts code points, as a `u` pattern does. zod's `max` counts UTF-16 units.
        string(context) {
          const { $, nodes, schema } = context;
          if (schema.maxLength === undefined || schema.pattern !== '^[^\\x00]*$') return undefined;
          const pattern = $.regexp(`^[^\\x00]{${schema.minLength ?? 0},${schema.maxLength}}$`, 'u');
          return nodes.base(context).attr('regex').call(pattern);
        },
      },
    },
  ],
});
