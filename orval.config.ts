import { defineConfig } from 'orval';

export default defineConfig({
  landside: {
    input: 'server/openapi.json',
    output: {
      target: 'src/shared/api/generated/client.ts',
      client: 'axios-functions',
      override: {
        header: () => ['Generated from server/openapi.json by `npm run generate:api`. Do not edit.'],
        mutator: { path: 'src/shared/api/send-request.ts', name: 'sendRequest' },
      },
      prettier: true,
    },
  },
});
