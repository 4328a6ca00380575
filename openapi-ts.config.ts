import { defineConfig } from '@hey-api/openapi-ts';

export default defineConfig({
  input: './server/openapi.json',
  output: 'src/api/generated',
  plugins: [
    { name: '@hey-api/client-axios', throwOnError: true },
    '@hey-api/typescript',
    // A class bound to a client, so that one test can run several devices with their own tokens.
    { name: '@hey-api/sdk', client: false, operations: { strategy: 'single', containerName: 'Sdk' } },
  ],
});
