import { defineConfig } from 'drizzle-kit';

export default defineConfig({
  dialect: 'postgresql',
  casing: 'snake_case',
  schema: 'apps/api/src/db/schema',
  out: 'apps/api/migrations',
});
