import { defineConfig } from '@hey-api/openapi-ts';

export default defineConfig({
  input: '../contract/openapi.json',
  output: 'src/api/generated',
  plugins: [
    { name: '@hey-api/client-axios', throwOnError: true },
    '@hey-api/typescript',
    // The 'zod' entry point adds 0.5 MB to the Hermes bytecode, because Metro does not tree-shake it.
    { name: 'zod', compatibilityVersion: 3, requests: false, dates: { offset: true } },
    { name: '@hey-api/sdk', validator: { response: 'zod' } },
    '@tanstack/react-query',
  ],
});
