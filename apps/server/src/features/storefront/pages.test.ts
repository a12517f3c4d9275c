import { describe, expect, test } from 'vitest';
import { enrol, foundSchool, publishCourse } from '../../scenario/school.ts';
import { shareCourse } from '../../scenario/storefront.ts';
import { PASSWORD } from '../../scenario/people.ts';
import { upload } from '../../scenario/uploads.ts';
import { serverForTests } from '../../testing/api-tests.ts';
import { fakeVideo, samplePng } from '../../testing/sample-files.ts';

const server = await serverForTests();

const read = async (url: string) => (await fetch(url)).text();
const statusesOf = (urls: string[]) =>
  Promise.all(urls.map(async (url) => (await fetch(url, { method: 'HEAD' })).status));
const dataOf = (page: string) => JSON.parse(/ld\+json">(.*?)<\/script>/s.exec(page)[1]);
const tag = (page: string, name: string) =>
  new RegExp(`property="og:${name}" content="([^"]*)"`).exec(page)?.[1];

async function openShop(fields = {}, institution = {}, at = server) {
  const school = await foundSchool(at.url, institution);
  const { id } = await publishCourse(school.admin, fields);
  const { url } = await shareCourse(school.admin, id);
  const catalogue = (await school.admin.api.storefront.catalogueLink()).url;
  return { ...school, api: school.admin.api, id, url, catalogue };
}

/** A shop with one of each thing that can be public, and their addresses. */
async function stockedShop() {
  const shop = await openShop();
  const { api, admin, id, url, catalogue } = shop;
  await api.institutions.setLogo({ assetId: await upload(admin, samplePng) });
  await api.courses.update({ id, coverAssetId: await upload(admin, samplePng) });
  const video = await api.materials.create({ id, assetId: await upload(admin, fakeVideo(1000)) });
  await api.syllabus.updateItem({ id: video.id, freePreview: true });
  const preview = `${url}/preview/${video.id}`;
  const ofCourse = [url, `${url}/syllabus`, `${url}/picture`, preview, `${preview}/file`];
  return { ...shop, video, preview, ofCourse, ofSeller: [catalogue, `${catalogue}/picture`] };
}

describe('what is public', () => {
  test('nothing, until the admin switches pages on, and again once they are off', async () => {
    const fresh = await foundSchool(server.url);
    const { url, isPublic } = await fresh.admin.api.storefront.catalogueLink();
    expect([isPublic, ...(await statusesOf([url]))]).toEqual([false, 404]);

    const { api, ofCourse, ofSeller } = await stockedShop();
    const all = [...ofCourse, ...ofSeller];
    expect(await statusesOf(all)).toEqual(all.map(() => 200));
    await api.storefront.setPublic({ isPublic: false });
    expect(await statusesOf(all)).toEqual(all.map(() => 404));
    expect(await read(all[0])).toBe(await read(`${server.url}/c/never-was`));
  });

  test.each(['unpublish', 'archive'])('nothing of a course after %s', async (change) => {
    const { api, id, ofCourse, catalogue } = await stockedShop();
    expect(await read(catalogue)).toContain('Data Analysis');
    await api.courses[change]({ id });
    expect(await statusesOf(ofCourse)).toEqual([404, 404, 404, 404, 404]);
    expect(await read(catalogue)).toContain('No courses yet');
  });

  test('nothing of an institution whose last admin has left', async () => {
    const { api, ofCourse, ofSeller } = await stockedShop();
    await api.accounts.deleteAccount({ currentPassword: PASSWORD });
    expect(new Set(await statusesOf([...ofCourse, ...ofSeller]))).toEqual(new Set([404]));
  });

  test('a preview file can be sought in, while it is free, released and of that course', async () => {
    const { api, id, video, preview } = await stockedShop();
    const file = `${preview}/file`;
    const part = await fetch(file, { headers: { Range: 'bytes=900-' } });
    expect([part.status, (await part.arrayBuffer()).byteLength]).toEqual([206, 100]);
    expect(await statusesOf([`${(await openShop()).url}/preview/${video.id}/file`])).toEqual([404]);

    const week = await api.syllabus.createSection({
      id,
      title: 'Week 2',
      releaseAt: '2027-03-15T00:00:00Z',
    });
    await api.syllabus.moveItem({ id: video.id, sectionId: week.id, beforeId: null });
    expect(await statusesOf([preview, file])).toEqual([404, 404]);
    server.clock.set('2027-03-15T00:00:00Z');
    expect(await statusesOf([preview, file])).toEqual([200, 200]);
    await api.syllabus.updateItem({ id: video.id, freePreview: false });
    expect(await statusesOf([preview, file])).toEqual([404, 404]);
  });

  test('the syllabus gives titles, and no link, text or unreleased item', async () => {
    const { api, id, url } = await openShop();
    const secrets = { meetingUrl: 'https://meet.example/secret', location: 'Secret room' };
    const session = { id, type: 'live', startsAt: '2027-03-30T17:00:00Z', ...secrets } as const;
    await api.sessions.create({ ...session, title: 'Joins', notes: 'Secret notes' });
    const taster = await api.sessions.create({ ...session, title: 'Taster', notes: '**Welcome**' });
    await api.syllabus.updateItem({ id: taster.id, freePreview: true });
    await api.materials.create({ id, title: 'Reader', url: 'https://example.com/secret' });
    const later = await api.syllabus.createSection({
      id,
      title: 'Windows',
      releaseAt: '2027-04-01T00:00:00Z',
    });
    await api.materials.create({ id, sectionId: later.id, title: 'Secret page', body: 'Soon' });

    const page = await read(url);
    const preview = await read(`${url}/preview/${taster.id}`);
    for (const words of [
      'Joins',
      'Reader',
      'Tue 9 Mar, 19:00',
      'Tue 30 Mar, 19:00',
      'Windows<small>Opens 1 Apr 2027',
    ]) {
      expect(page).toContain(words);
    }
    expect(page.match(/\/preview\/[\w-]+/g)).toEqual([`/preview/${taster.id}`]);
    expect(preview).toContain('<strong>Welcome</strong>');
    expect(page + preview + (await read(`${url}/syllabus`))).not.toMatch(/secret/i);
  });
});

describe('a course page', () => {
  test('describes the course to search engines and link previews', async () => {
    const fields = { priceMinor: 4900, description: 'Learn **SQL**.', outcomes: ['Join tables'] };
    const { url, catalogue } = await openShop(fields, { timeZone: 'Pacific/Auckland' });
    const page = await read(url);

    expect(url).toMatch(/\/c\/data-analysis-[0-9a-z]{8}$/);
    expect(['title', 'description', 'url'].map((name) => tag(page, name))).toEqual([
      'Data Analysis',
      'Learn SQL.',
      url,
    ]);
    expect(dataOf(page)).toMatchObject({
      '@type': 'Course',
      name: 'Data Analysis',
      teaches: ['Join tables'],
      provider: { name: 'Northside Academy', url: catalogue },
      offers: { price: '49.00', priceCurrency: 'EUR', availability: 'https://schema.org/InStock' },
      hasCourseInstance: {
        startDate: '2027-03-10',
        courseWorkload: 'PT90M',
        instructor: [{ name: 'Deniz Aydın' }],
      },
    });
  });

  test('counts seats, and offers no way in when full or closed', async () => {
    const salesCloseAt = '2027-03-05T12:00:00Z';
    const { id, url, invite } = await openShop({ capacity: 1, salesCloseAt });
    expect(await read(url)).toMatch(/1 seat left.*href="\/enrol\//s);

    await enrol(await invite('participant'), id);
    const full = await read(url);
    server.clock.set('2027-03-05T12:01:00Z');
    const closed = await read(url);
    expect(full).toContain('>Full<');
    expect(closed).toContain('>Sales closed<');
    expect(full + closed).not.toContain('/enrol/');
  });

  test('keeps what people typed as text', async () => {
    const typed = `"></title></script><img src=x>&'`;
    const description = `${typed}\n\n[a](javascript:b) [c](https://example.com/"d=e)`;
    const shop = await openShop({ title: typed, description, outcomes: [typed] }, { name: typed });
    const { id } = await shop.api.materials.create({
      id: shop.id,
      title: typed,
      body: description,
    });
    await shop.api.syllabus.updateItem({ id, freePreview: true });

    const pages = await Promise.all(
      [shop.url, shop.catalogue, `${shop.url}/preview/${id}`].map(read),
    );
    expect(pages.join()).not.toMatch(/<img src=x|href="javascript|"d=e"/);
    expect(pages[0].match(/<\/script>/g)).toHaveLength(1);
    expect(dataOf(pages[0])).toMatchObject({ name: typed, provider: { name: typed } });
  });

  test('stays under 50 kB with a long description and 300 items, which a link lists in full', async () => {
    const description = 'Tables, joins and charts, one week at a time. '.repeat(100);
    const { api, id, url } = await openShop({ description });
    for (let week = 1; week <= 12; week++) {
      const { id: sectionId } = await api.syllabus.createSection({ id, title: `Week ${week}` });
      const reading = { id, sectionId, title: 'How to read a table of figures', body: 'Slowly.' };
      await Promise.all(Array.from({ length: 25 }, () => api.materials.create(reading)));
    }
    const page = await read(url);
    expect(Buffer.byteLength(page)).toBeLessThan(50_000);
    const whole = await read(server.url + /href="([^"]+)">See the whole/.exec(page)[1]);
    expect(whole.match(/How to read a table/g)).toHaveLength(300);
  });
});

describe('addresses', () => {
  test('old links lead on after a renaming, to a name in any script', async () => {
    const { api, id, url, catalogue } = await openShop();
    await api.courses.update({ id, title: '数据分析' });
    await api.institutions.update({ name: 'Şişli Dil Okulu' });

    expect((await fetch(`${url}?from=flyer`)).url).toBe(
      `${server.url}/c/${url.slice(-8)}?from=flyer`,
    );
    expect((await fetch(catalogue)).url).toBe(
      `${server.url}/at/sisli-dil-okulu-${catalogue.slice(-8)}`,
    );
  });

  test('a mistyped one gets a page that says so', async () => {
    const { url } = await openShop();
    const paths = ['/c', '/c/zzzzzzzz', '/c/%E0', '/at/nobody-00000000', '/at/a/b'];
    for (const address of [...paths.map((path) => server.url + path), `${url}/preview/7`]) {
      const reply = await fetch(address);
      expect(reply.status, address).toBe(404);
      expect(await reply.text()).toContain('This page is not available');
    }
  });

  test('the catalogue goes on over pages, and holds only its own courses', async () => {
    const { admin, catalogue } = await openShop();
    await Promise.all(Array.from({ length: 24 }, () => publishCourse(admin)));
    const first = await read(catalogue);
    const second = await read(server.url + /rel="next" href="([^"]+)"/.exec(first)[1]);
    expect([first, second].map((page) => dataOf(page).itemListElement.length)).toEqual([24, 1]);
  });

  describe('with a PUBLIC_URL', async () => {
    const PUBLIC_URL = 'https://learn.example';
    const hosted = await serverForTests({ settings: { PUBLIC_URL, ALLOW_TEST_CARDS: 'true' } });

    test('links and tags use it', async () => {
      const { api, admin, id, url } = await openShop({}, {}, hosted);
      await api.courses.update({ id, coverAssetId: await upload(admin, samplePng) });
      const page = await read(url.replace(PUBLIC_URL, hosted.url));
      expect(tag(page, 'image')).toMatch(/^https:\/\/learn\.example\/c\/.*\/picture/);
      expect(page).not.toContain(hosted.url);
    });
  });
});

describe('past the limit on reads', async () => {
  const limited = await serverForTests({ settings: { PUBLIC_READS_PER_MINUTE: '2' } });

  test('a visitor is told to wait, and members carry on', async () => {
    const { api, id, url } = await openShop({}, {}, limited);
    const { token } = await api.schedule.renewFeed();
    expect(await statusesOf([url, url])).toEqual([200, 200]);

    expect(await read(url)).toContain('Try again in a minute');
    expect(await statusesOf([url, `${limited.url}/api/calendars/${token}/schedule.ics`])).toEqual([
      429, 429,
    ]);
    expect((await api.courses.get({ id })).status).toBe('published');
  });
});
