import { readFileSync } from 'node:fs';
import { parseEnv } from 'node:util';
import { expect, test } from 'vitest';
import { ProviderSettings } from './integrations/oidc/provider-settings';
import { Settings } from './settings';

const example = readFileSync('.env.example', 'utf8');
const listed = parseEnv(example.replace(/^# (?=\w+=)/gm, ''));

test('a copy of .env.example sets nothing', () => {
  expect(parseEnv(example)).toEqual({});
});

test('.env.example lists every setting, with its true default', () => {
  for (const [name, schema] of Object.entries(Settings.shape)) {
    expect(listed).toHaveProperty(name);
    const fallback = schema.safeParse(undefined).data;
    if (fallback !== undefined) expect(schema.parse(listed[name]), name).toEqual(fallback);
  }
  const ofProviders = Object.keys(listed).map((name) => name.replace(/^OIDC_[A-Z]+_/, ''));
  expect(ofProviders).toEqual(expect.arrayContaining(Object.keys(ProviderSettings.shape)));
});
