import { parse as parseCsv } from 'csv-parse/sync';
import { expect, test } from 'vitest';
import { essay, grade, handIn } from '../../../scenario/homework.ts';
import { upload } from '../../../scenario/uploads.ts';
import { refusal, serverForTests } from '../../../testing/api-tests.ts';
import { foundClass } from '../../../testing/homework-class.ts';
import { samplePng } from '../../../testing/sample-files.ts';

const server = await serverForTests();

/** Ada, of Acme, is at all of `sessions` and scores 26 of 29. Ben misses all but one, and scores 0. */
async function taughtClass(sessions = 3) {
  const school = await foundClass(server.url);
  const { trainer, courseId, ada, ben } = school;
  const completionRule = { minAttendancePct: 80, minScorePct: 0 };
  await trainer.api.courses.update({ id: courseId, completionRule });
  await trainer.api.members.setGroup({ id: ada.member.id, group: 'Acme' });
  for (let day = 0; day < sessions; day++) {
    const startsAt = `2027-02-${10 + day}T18:00:00Z`;
    const { id } = await trainer.api.sessions.create({ id: courseId, type: 'inPerson', startsAt });
    const marks = [
      { memberId: ada.member.id, status: 'present' },
      { memberId: ben.member.id, status: day === 0 ? 'late' : 'absent' },
    ];
    await trainer.api.attendance.mark({ id, marks });
  }
  const { id } = await school.homework({ questions: [{ ...essay(29), outcomeTag: 'Tables' }] });
  await grade(trainer, await handIn(ada, id, ['Totals']), [26]);
  await grade(trainer, await handIn(ben, id, ['Rows']), [0]);
  const read = async (path, params) => (await trainer.http.get(path, { params })).data;
  return { ...school, read };
}

const inside = (markup, tag) =>
  [...markup.matchAll(new RegExp(`<${tag}\\b[^>]*>(.*?)</${tag}>`, 'gs'))].map(([, text]) =>
    text.trim(),
  );

/** A section's rows by column title, with the parts of a split table joined again. */
function printedRows(page, title) {
  const section = inside(page, 'section').find((each) => inside(each, 'h2')[0] === title);
  const rows = [];
  for (const table of inside(section, 'table')) {
    const [header, ...lines] = inside(table, 'tr').map((line) => inside(line, 't[hd]'));
    lines.forEach((line, index) => {
      const cells = line.map((cell, column) => [header[column], cell === '–' ? '' : cell]);
      rows[index] = { ...rows[index], ...Object.fromEntries(cells) };
    });
  }
  return rows;
}

const csvRows = (text) => parseCsv(text, { bom: true, columns: true });

test("a course's printout agrees with the screen and the CSV, however wide its tables", async () => {
  const { trainer, courseId, read } = await taughtClass(12);
  const page = await read('/reports/print', { courseId });

  expect(await trainer.api.reports.summary({ courseId })).toMatchObject({
    onCoursePct: 50,
    attendancePct: expect.closeTo(54.17),
    averageScorePct: expect.closeTo(44.83),
    focusPct: null,
    completionPct: 50,
  });
  expect(inside(page, 'dd')).toEqual(['50%', '54.2%', '44.8%', '–', '50%']);
  expect(printedRows(page, 'Participants')).toMatchObject([
    { Name: 'Ada', 'Attendance %': '100', 'Average score %': '89.7' },
    { Name: 'Ben', 'Attendance %': '8.3', 'Average score %': '0', Status: 'At risk' },
  ]);
  expect(Object.keys(printedRows(page, 'Attendance')[1])).toHaveLength(14);

  const paths = {
    Participants: '/reports',
    Attendance: '/reports/attendance',
    'Gradebook (%)': '/reports/gradebook',
    'Homework and exams': '/reports/assessments',
    'Mastery of outcomes (%)': '/reports/outcomes',
  };
  for (const [title, path] of Object.entries(paths)) {
    const exported = csvRows(await read(path, { courseId, format: 'csv' }));
    expect(exported).toMatchObject(printedRows(page, title));
  }
});

test("a group's printout holds nobody else, and no other run or trainer", async () => {
  const { trainer, courseId, read } = await taughtClass();
  await trainer.api.copies.runAgain({ id: courseId, title: 'Next run', startsOn: '2027-06-01' });

  for (const filter of [{ courseId, group: 'Acme' }, { group: 'Acme' }]) {
    const page = await read('/reports/print', filter);
    expect(printedRows(page, 'Participants')).toMatchObject([{ Name: 'Ada' }]);
    expect(inside(page, 'dd').slice(0, 3)).toEqual(['100%', '100%', '89.7%']);
    expect(page).not.toMatch(/Ben|Jonas|Next run|44\.8/);
  }
});

test("a person's printout has their timeline in the period, and no notes", async () => {
  const { trainer, ben, read } = await taughtClass();
  const { id } = ben.member;
  await trainer.api.members.addNote({ id, text: 'Owes us a book' });
  const period = { from: '2027-02-11', to: '2027-02-28' };

  const page = await read(`/reports/members/${id}/print`, period);

  const timeline = printedRows(page, 'Timeline');
  expect(timeline).toMatchObject([{ Result: 'absent' }, { Result: 'absent' }]);
  expect(csvRows(await read(`/reports/members/${id}`, { ...period, format: 'csv' }))).toEqual(
    timeline,
  );
  expect(page).toContain('11 February 2027 to 28 February 2027');
  expect(page).not.toMatch(/Ada|Owes us/);
});

test("the logo is embedded, and users' text stays text", async () => {
  const { admin, trainer, courseId, ada, homework } = await taughtClass();
  const markup = '<script>alert(1)</script>';
  await admin.api.institutions.setLogo({ assetId: await upload(admin, samplePng) });
  await admin.api.institutions.update({ name: markup });
  await ada.api.accounts.updateProfile({ name: markup });
  await trainer.api.members.setGroup({ id: ada.member.id, group: markup });
  await homework({ title: markup });

  const params = { courseId, group: markup };
  const { data: page, headers } = await trainer.http.get('/reports/print', { params });

  expect(page).toContain(`src="data:image/png;base64,${samplePng.bytes.toString('base64')}"`);
  expect(page).not.toContain('<script');
  expect(printedRows(page, 'Participants')[0].Name).toBe('&lt;script&gt;alert(1)&lt;/script&gt;');
  expect(headers['content-security-policy']).toMatch(/^default-src 'none'/);
});

test("a trainer cannot print another's course", async () => {
  const { invite, courseId } = await foundClass(server.url);
  const { http } = await invite('trainer');
  const { code } = await refusal(http.get('/reports/print', { params: { courseId } }));
  expect(code).toBe('not_found');
});
