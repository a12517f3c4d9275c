// What a bundle can break though the sources work: workers, lazy imports, and files beside the code.
import assert from 'node:assert/strict';
import { grade, handIn, setHomework } from '../../apps/server/src/scenario/homework.ts';
import type { Person, Visitor } from '../../apps/server/src/scenario/people.ts';
import { enrol, foundSchool, publishCourse } from '../../apps/server/src/scenario/school.ts';
import { upload } from '../../apps/server/src/scenario/uploads.ts';
import { samplePng } from '../../apps/server/src/testing/sample-files.ts';
import { workbook } from '../../apps/server/src/testing/workbook.ts';

interface Course {
  admin: Person;
  courseId: string;
  assetId: string;
}

export async function checkWebApp(url: string): Promise<void> {
  const page = await (await fetch(`${url}/register`)).text();
  const scripts = page.match(/\/_expo\/[^"]+\.js/g) ?? [];
  assert.notEqual(scripts.length, 0, 'The page names no script.');
  for (const script of scripts) {
    const reply = await fetch(url + script);
    assert.match(reply.headers.get('content-type') ?? '', /javascript/, script);
    assert.notEqual(await reply.text(), '');
  }
}

export async function runCourse(url: string): Promise<Course> {
  const { admin, invite } = await foundSchool(url);
  const assetId = await upload(admin, samplePng);
  await admin.api.institutions.setLogo({ assetId });
  const tomorrow = new Date(Date.now() + 24 * 3600_000).toISOString();
  const { id: courseId } = await publishCourse(admin, { priceMinor: 4900 }, tomorrow);
  const homework = await setHomework(admin, courseId);

  const mina = await invite('participant', { name: 'Mina' });
  await enrol(mina, courseId);
  await grade(admin, await handIn(mina, homework.id, ['Sales rise in spring.']), [8]);
  return { admin, courseId, assetId };
}

export async function checkResults({ api, http }: Visitor, course: Course): Promise<void> {
  const { rows } = await api.reports.gradebook({ courseId: course.courseId });
  assert.deepEqual(
    rows.map((row) => [row.name, row.averageScorePct]),
    [['Mina', 80]],
  );
  const logo = await http.get(`/assets/${course.assetId}`, { responseType: 'arraybuffer' });
  assert.deepEqual(logo.data, samplePng.bytes);
}

export async function checkImports({ api }: Visitor): Promise<void> {
  const list = [
    ['Name', 'Email'],
    ['Zoë Müller', 'zoe@example.com'],
  ];
  // Not UTF-8, so that the encoding has to be detected.
  const csv = Buffer.from(list.join('\n'), 'latin1');
  for (const data of [csv, workbook(list)]) {
    const { rows } = await api.imports.run({ dryRun: true }, { data });
    assert.deepEqual(
      rows.map(({ name, email }) => [name, email]),
      list.slice(1),
    );
  }
}
