import { defineConfig } from '@hey-api/openapi-ts';

export default defineConfig({
  input: './server/openapi.json',
  // Without `clean: false`, a running Metro loses the directory during each regeneration.
  output: { path: 'api-client', clean: false },
  plugins: [
    { name: '@hey-api/client-axios', throwOnError: true },
    '@hey-api/sdk',
    '@hey-api/schemas',
    {
      name: '@tanstack/react-query',
      mutationOptions: false,
    },
  ],
});
