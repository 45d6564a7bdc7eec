import { users } from '@wontak/api/db/schema/users';
import { DAY_MS } from '@wontak/rules/seoul';
import { eq } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { apiClient } from '../../dev/api-client';
import { stackForFile } from '../support/file-stack';
import { signInWith, someone, visit } from '../support/social';
import { me } from '../support/member';

const stack = await stackForFile();

const verify = (body) => stack.guest.post('/auth/email/verify', body);
const remove = async (user) => stack.db.delete(users).where(eq(users.id, (await me(user)).id));

async function newInviter(email?) {
  const user = await stack.signIn({ email });
  return { ...user, code: (await me(user)).inviteCode };
}

async function join(email, inviteCode) {
  const { body } = await verify({ email, inviteCode, code: await stack.requestCode(email) });
  return { ...apiClient(stack.apiUrl, body), invite: body.invite };
}

async function proDays(user) {
  const { tierExpiresAt } = await me(user);
  return tierExpiresAt ? Math.round((Date.parse(tierExpiresAt) - stack.clock.now()) / DAY_MS) : 0;
}

test('both get seven days, by e-mail or social sign-in, and the inviter sees who joined', async () => {
  const inviter = await newInviter();
  expect(inviter.code).toMatch(/^[2-9A-Z]{8}$/);
  const friends = [
    await join('minjun@example.com', ` ${inviter.code.toLowerCase().replace(/..../, '$&-')} `),
    await signInWith(stack, 'kakao', someone({ name: '박미나' }), inviter.code),
  ];
  for (const friend of friends) {
    expect(friend.invite).toBe('rewarded');
    expect(await me(friend)).toMatchObject({ tier: 'pro', tierSource: 'invite', invitedBy: inviter.id });
    expect(await proDays(friend)).toBe(7);
  }
  expect((await friends[1].get('/invites')).body).toEqual({ joined: 0, daysEarned: 0, friends: [] });
  expect(await proDays(inviter)).toBe(14);
  expect((await inviter.get('/invites')).body).toMatchObject({
    joined: 2,
    daysEarned: 14,
    friends: [
      { name: '박•••', rewarded: true },
      { name: 'mi•••', rewarded: true },
    ],
  });

  await remove(inviter);
  expect(await me(friends[0])).toMatchObject({ tier: 'pro', invitedBy: null });
});

test('a wrong code makes no account, and spends neither the sign-in code nor its tries', async () => {
  const inviter = await newInviter();
  const email = 'careful@example.com';
  const code = await stack.requestCode(email);
  for (const inviteCode of ['22222222', 'ABC', '?', '초대', '\0', `${inviter.code}A`]) {
    expect((await stack.guest.post('/auth/invite/check', { inviteCode })).status).toBe(400);
    expect((await verify({ email, code, inviteCode })).body.error.code).toBe('invite_unknown');
  }
  expect(await stack.db.$count(users, eq(users.email, email))).toBe(0);
  expect((await verify({ email, code, inviteCode: inviter.code })).body.invite).toBe('rewarded');

  const { proof } = await visit(stack, 'google', someone());
  const finish = (inviteCode) => stack.guest.post('/auth/social/finish', { ...proof, inviteCode });
  expect((await finish('22222222')).body.error.code).toBe('invite_unknown');
  expect((await finish(' ')).body).toEqual({ token: expect.any(String) });
});

test('an existing account signs in, and is told that it earns nothing', async () => {
  const [inviter, member] = [await newInviter(), await stack.signIn()];
  for (const { email } of [member, inviter])
    expect((await join(email, inviter.code)).invite).toBe('existingAccount');
  expect([await proDays(inviter), await proDays(member)]).toEqual([0, 0]);
  expect((await inviter.get('/invites')).body.joined).toBe(0);
});

test("another address of a known mailbox, the inviter's own included, rewards neither side", async () => {
  const inviter = await newInviter('ji.woo@gmail.com');
  await stack.signIn({ email: 'known+first@example.com' });
  const again = [
    await join('jiwoo@gmail.com', inviter.code),
    await join('j.i.woo+pro@googlemail.com', inviter.code),
    await join('known@example.com', inviter.code),
    await signInWith(stack, 'google', someone({ email: inviter.email }), inviter.code),
  ];
  for (const user of again) expect([user.invite, await proDays(user)]).toEqual(['joinedBefore', 0]);
  expect(await proDays(inviter)).toBe(0);
  expect((await inviter.get('/invites')).body).toMatchObject({ joined: 4, daysEarned: 0 });
  // Outside Gmail, a dot makes another mailbox.
  expect((await join('kn.own@example.com', inviter.code)).invite).toBe('rewarded');
});

test('signing up again after deletion rewards neither side', async () => {
  const inviter = await newInviter();
  const person = someone();
  for (const signUp of [
    () => join('returning@example.com', inviter.code),
    () => signInWith(stack, 'kakao', person, inviter.code),
  ]) {
    await remove(await signUp());
    const again = await signUp();
    expect([again.invite, await proDays(again)]).toEqual(['joinedBefore', 0]);
  }
  expect(await proDays(inviter)).toBe(14);
});

test('parallel sign-ups count once for each person', async () => {
  const inviter = await newInviter();
  const twice = someone();
  const people = [
    twice,
    twice,
    someone(),
    ...[1, 2, 3].map((tag) => someone({ email: `rush+${tag}@example.com` })),
  ];
  const proofs = [];
  for (const person of people) proofs.push((await visit(stack, 'google', person)).proof);
  const replies = await Promise.all(
    proofs.map((proof) => stack.guest.post('/auth/social/finish', { ...proof, inviteCode: inviter.code })),
  );
  expect(
    replies
      .map(({ body }) => body.invite)
      .sort()
      .join(),
  ).toBe('existingAccount,joinedBefore,joinedBefore,rewarded,rewarded,rewarded');
  expect(await proDays(inviter)).toBe(21);
});
