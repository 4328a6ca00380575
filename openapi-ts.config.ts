import { defineConfig } from '@hey-api/openapi-ts';

export default defineConfig({
  input: './server/openapi.json',
  // A running Metro loses track of a directory that is deleted and created again.
  output: { path: 'src/api/generated', clean: false },
  plugins: [
    { name: '@hey-api/client-axios', throwOnError: true },
    '@hey-api/typescript',
    // A class bound to a client, so that one test can run several devices with their own tokens.
    { name: '@hey-api/sdk', client: false, operations: { strategy: 'single', containerName: 'Sdk' } },
  ],
});
