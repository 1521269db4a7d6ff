import { defineConfig } from '@hey-api/openapi-ts';

export default defineConfig({
  input: './server/openapi.json',
  output: './lib/api/generated',
  plugins: [
    { name: '@hey-api/client-axios', throwOnError: true, baseUrl: false },
    '@hey-api/typescript',
    { name: 'zod', dates: { offset: true }, requests: false },
    // Without a default client, every call names the server that it goes to.
    { name: '@hey-api/sdk', client: false, auth: false, validator: { response: 'zod' } },
    { name: '@tanstack/react-query', mutationOptions: false },
  ],
});
