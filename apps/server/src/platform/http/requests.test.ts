import { eq } from 'drizzle-orm';
import { describe, expect, test, vi } from 'vitest';
import { courses } from '../../features/courses/tables.ts';
import { PASSWORD, uniqueEmail, visitorAt } from '../../scenario/people.ts';
import { enrol, foundSchool, publishCourse } from '../../scenario/school.ts';
import { refusal, serverForTests } from '../../testing/api-tests.ts';
import { countQueries } from '../../testing/queries.ts';

const server = await serverForTests();
const { url, clock, context, visitor, logLines } = server;

const newAdmin = async () => (await foundSchool(url)).admin;
const keyed = (key) => ({ headers: { 'Idempotency-Key': key } });

describe('bad requests', () => {
  test('get a problem document with a message per field', async () => {
    const { http } = await newAdmin();
    const reply = await http.post('/courses', { capacity: 0 }, { validateStatus: null });
    expect(reply.headers['content-type']).toContain('application/problem+json');
    expect(reply.data).toEqual({
      type: 'about:blank',
      title: 'Bad Request',
      status: 400,
      code: 'invalid_input',
      detail: 'Some of what you entered needs another look.',
      fields: { title: 'Fill this in.', capacity: 'Enter a whole number from 1 to 100000.' },
    });
  });

  test.each([
    ['broken JSON', '{"title":', 'unreadable_request'],
    ['a form', 'title=Pottery', 'unreadable_request'],
    ['a list', '[]', 'invalid_input'],
    ['a NUL byte', '{"title":"Pot\\u0000tery"}', 'invalid_input'],
    ['deep nesting', `{"title":${'['.repeat(200_000)}${']'.repeat(200_000)}}`, 'invalid_input'],
    ['over 1 MB', JSON.stringify({ title: 'a'.repeat(1024 ** 2) }), 'too_large'],
  ])('with %s are refused', async (_what, body, code) => {
    const { http } = await newAdmin();
    expect((await refusal(http.post('/courses', Buffer.from(body)))).code).toBe(code);
  });

  test('are refused past 32 levels of nesting, also where any value may stand', async () => {
    const { api } = await newAdmin();
    const { id } = await api.courses.create({ title: 'Pottery' });
    const nested = (levels) => JSON.parse('['.repeat(levels) + ']'.repeat(levels));
    const edit = (levels) => api.courses.update({ id, base: { title: nested(levels - 2) } });
    await edit(32);
    expect((await refusal(edit(33))).fields).toEqual({ body: 'Nest at most 32 levels deep.' });
  });

  test.each([
    ['/nowhere', 404],
    ['/courses/1', 404],
    ['/courses/%E0%A4%A', 400],
    ['/courses?limit=0', 400],
    ['/courses?limit=1001', 400],
    ['/courses?search=a&search=b', 400],
    ['/courses?search=%00', 400],
    ['/courses?cursor=made-up', 400],
    ['/members?cursor=AAAA', 400],
  ])('for %s get a %i', async (address, status) => {
    expect((await refusal((await newAdmin()).http.get(address))).status).toBe(status);
  });

  test('with an altered or unsigned token are signed out', async () => {
    const [header, payload, signature] = (await newAdmin()).token.split('.');
    const otherPayload = (await newAdmin()).token.split('.')[1];
    const unsigned = Buffer.from('{"alg":"none"}').toString('base64url');
    for (const token of [`${header}.${otherPayload}.${signature}`, `${unsigned}.${payload}.`]) {
      expect((await refusal(visitorAt(url, token).api.accounts.me())).code).toBe('signed_out');
    }
  });

  test("a fault of the server's is logged, and not shown", async () => {
    const logged = vi.spyOn(context.log, 'error').mockImplementationOnce(() => {});
    vi.spyOn(context.adapters.passwords, 'hash').mockRejectedValueOnce(new Error('Out of threads'));
    const problem = await refusal(foundSchool(url));
    expect(problem).toMatchObject({ status: 500, code: 'server_error' });
    expect(JSON.stringify(problem)).not.toContain('threads');
    expect(logged).toHaveBeenCalledOnce();
  });
});

describe('lists', () => {
  async function grow({ admin, invite }, courseId) {
    const participant = await invite('participant');
    await enrol(participant, courseId);
    await enrol(participant, (await publishCourse(admin)).id);
    await admin.api.members.invite({ role: 'trainer' });
    await admin.api.sessions.create({ id: courseId, type: 'archive' });
  }

  async function smallSchool() {
    const school = await foundSchool(url);
    const { id } = await publishCourse(school.admin, { priceMinor: 4900 });
    await grow(school, id);
    const { api } = school.admin;
    const lists = [
      api.courses.list,
      api.members.list,
      api.members.listInvites,
      (paging) => api.enrollments.listForCourse({ id, ...paging }),
    ];
    const growBy = (count) => Promise.all(Array.from({ length: count }, () => grow(school, id)));
    return { api, id, lists, growBy };
  }

  test('give each row once over their pages, even where rows sort alike', async () => {
    const { lists, growBy } = await smallSchool();
    await growBy(4);
    for (const list of lists) {
      const paged = [];
      let cursor;
      do {
        const { items, nextCursor } = await list({ limit: 2, cursor });
        expect([1, 2]).toContain(items.length);
        paged.push(...items);
        cursor = nextCursor;
      } while (cursor);
      expect(paged).toEqual((await list()).items);
    }
  });

  test('take no more queries as they grow', async () => {
    const { api, id, lists, growBy } = await smallSchool();
    const countAll = async () => {
      const counts = [];
      for (const read of [...lists, api.home.get, () => api.courses.get({ id })]) {
        counts.push(await countQueries(read));
      }
      return counts;
    };
    const whenSmall = await countAll();
    await growBy(8);
    expect(Math.min(...whenSmall)).toBeGreaterThan(0);
    expect(await countAll()).toEqual(whenSmall);
  });
});

describe('an Idempotency-Key', () => {
  const create = ({ api }, title = 'Pottery') => api.courses.create({ title }, keyed('one'));

  test('makes one course of repeats that come at once', async () => {
    const admin = await newAdmin();
    const replies = await Promise.all(Array.from({ length: 8 }, () => create(admin)));
    expect(new Set(replies.map(({ id }) => id)).size).toBe(1);
    const own = eq(courses.institutionId, admin.member.institutionId);
    expect(await context.db.$count(courses, own)).toBe(1);
  });

  test('belongs to one user and one request, for a day', async () => {
    const admin = await newAdmin();
    const { id } = await create(admin);
    expect((await create(await newAdmin())).id).not.toBe(id);
    expect((await refusal(create(admin, 'Weaving'))).code).toBe('idempotency_key_reused');
    clock.advance({ hours: 25 });
    await server.runJobs();
    expect((await create(admin, 'Weaving')).title).toBe('Weaving');
  });

  test('is not used up by a refusal', async () => {
    const { api } = await newAdmin();
    const { id } = await api.courses.create({ title: 'Pottery' });
    await refusal(api.courses.publish({ id }, keyed('publish')));
    await api.sessions.create({ id, type: 'archive' });
    expect((await api.courses.publish({ id }, keyed('publish'))).status).toBe('published');
  });
});

describe('the cookie', () => {
  async function browser() {
    const { member } = await newAdmin();
    const credentials = { email: member.email, password: PASSWORD };
    const headers = { 'X-Token-Transport': 'cookie' };
    const reply = await visitor.http.post('/auth/login', credentials, { headers });
    const [cookie] = reply.headers['set-cookie'];
    const tab = visitorAt(url);
    tab.http.defaults.headers.common.Cookie = cookie.split(';')[0];
    return { ...tab, reply, cookie, member, credentials };
  }
  const from = (Origin) => ({ headers: { Origin } });

  test('keeps the token from scripts, and ends with signing out', async () => {
    const { api, reply, cookie, member } = await browser();
    expect(reply.data).not.toHaveProperty('token');
    expect(cookie).toMatch(/HttpOnly; SameSite=Lax/);
    expect((await api.accounts.me()).member.id).toBe(member.id);
    await api.accounts.logout({}, from(url));
    expect((await refusal(api.accounts.me())).code).toBe('signed_out');
  });

  test("writes only from the server's own pages", async () => {
    const { api, credentials } = await browser();
    for (const origin of ['https://elsewhere.example', 'null', undefined]) {
      const write = api.courses.create({ title: 'Pottery' }, from(origin));
      expect((await refusal(write)).code).toBe('foreign_origin');
      const signIn = api.accounts.login(credentials, from(origin));
      expect((await refusal(signIn)).code).toBe('foreign_origin');
    }
    await api.courses.create({ title: 'Pottery' }, from(url));
  });

  test('is refused to a tab that expects another member', async () => {
    const { api, member } = await browser();
    const expecting = ({ id }) => api.accounts.me({}, { headers: { 'X-Expected-Member': id } });
    await expecting(member);
    expect((await refusal(expecting((await newAdmin()).member))).code).toBe('member_mismatch');
  });
});

test('the log names the route and the member, and no secret', async () => {
  const email = uniqueEmail();
  const { admin } = await foundSchool(url, {}, { email });
  await admin.api.members.list({ search: 'Okafor' });
  const line = { route: '/members', status: 200, memberId: admin.member.id };
  await vi.waitFor(() => expect(JSON.parse(logLines.at(-1))).toMatchObject(line));
  const log = logLines.join();
  expect([PASSWORD, admin.token, email, 'Okafor'].filter((text) => log.includes(text))).toEqual([]);
});
