import { defineConfig } from '@hey-api/openapi-ts';

export default defineConfig({
  input: './server/api/openapi.yaml',
  output: 'src/api/generated',
  logs: { file: false, level: 'silent' },
  plugins: [
    { name: '@hey-api/client-axios', throwOnError: true },
    '@hey-api/typescript',
    'zod',
    { name: '@hey-api/sdk', validator: { response: 'zod' } },
  ],
});
