import { findFact } from '@wontak/rules/facts';
import { quotas } from '@wontak/rules/quotas';
import { expect, test } from 'vitest';
import { apiClient } from '../../dev/api-client';
import { debate, debatesUsed, ending, ofType, SAMSUNG, saved, useUp } from '../support/debates';
import { stackForFile } from '../support/file-stack';
import { hold, holdingsOf, me } from '../support/member';

// Requests that arrive together share their queries, and debates on one stock share its facts.

const stack = await stackForFile();
const signInCrowd = () => Promise.all(Array.from({ length: 8 }, () => stack.signIn()));

test('users who read at the same moment each get their own records, and a stranger none', async () => {
  const users = await signInCrowd();
  await Promise.all(users.map((user, place) => hold(user, SAMSUNG, { quantity: `${place + 1}` })));
  const [profiles, holdings, stranger] = await Promise.all([
    Promise.all(users.map(me)),
    Promise.all(users.map(holdingsOf)),
    apiClient(stack.apiUrl, { token: 'made-up' }).get('/portfolio'),
  ]);
  expect(profiles.map(({ id }) => id)).toEqual(users.map(({ id }) => id));
  expect(holdings).toMatchObject(users.map((_, place) => [{ quantity: `${place + 1}` }]));
  expect(stranger.status).toBe(401);
});

test("debates on one stock at the same moment keep to each user's own figures, messages and quota", async () => {
  const [spent, ...users] = await signInCrowd();
  await useUp(stack, spent, 'debates', quotas.free.debates);
  const costOf = (place) => 30_000 + place * 5000;
  await Promise.all(users.map((user, place) => hold(user, SAMSUNG, { avgCost: `${costOf(place)}` })));

  const [refused, ...streams] = await Promise.all([spent, ...users].map((user) => debate(user)));
  expect(refused.status).toBe(402);
  expect(streams.map(ending)).toEqual(users.map(() => 'done'));
  const conversations = await Promise.all(users.map((user, place) => saved(user, streams[place])));
  conversations.forEach(({ sheet, messages }, place) => {
    expect(findFact(sheet, 'profitPercent').value).toBeCloseTo(
      (sheet.quote.price / costOf(place) - 1) * 100,
      0,
    );
    expect(messages.map(({ id }) => id)).toEqual(ofType(streams[place], 'message').map(({ id }) => id));
  });
  expect(await Promise.all(users.map(debatesUsed))).toEqual(users.map(() => 1));
});
