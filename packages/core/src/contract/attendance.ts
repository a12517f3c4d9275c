import * as z from 'zod';
import { registerMarks } from '../rules/completion.ts';
import { id } from './fields.ts';
import type { Problems, Routes } from './route.ts';
import { session } from './sessions.ts';

const mark = z.enum(registerMarks, 'Choose present, late, absent or excused.').nullable();

const register = z.object({
  session: session.pick({
    id: true,
    courseId: true,
    type: true,
    title: true,
    startsAt: true,
    status: true,
  }),
  courseTitle: z.string(),
  /** Everyone enrolled, by name. Once anyone is marked, those who are not count as absent. */
  marks: z.array(
    z.object({
      memberId: id,
      name: z.string(),
      status: mark,
      method: z.enum(['live', 'checkin']).nullable(),
    }),
  ),
});
export type Register = z.output<typeof register>;

export const attendanceProblems = {
  no_register: [409, 'Attendance is not taken for an archive or a cancelled session.'],
} as const satisfies Problems;

export const attendance = {
  get: {
    method: 'GET',
    path: '/sessions/:id/attendance',
    summary: "Read a session's register",
    access: 'staff',
    output: register,
  },
  mark: {
    method: 'PUT',
    path: '/sessions/:id/attendance',
    summary:
      "Mark or correct some people's attendance, leaving the others'. Null takes a mark away",
    access: 'staff',
    input: z.object({ marks: z.array(z.object({ memberId: id, status: mark })).max(5000) }),
    output: register,
  },
} as const satisfies Routes;
