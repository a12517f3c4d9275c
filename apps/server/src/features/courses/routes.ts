import type { Contract } from '@lectern/core/contract';
import type { Handlers } from '../../platform/http/router.ts';
import { createCourse, updateCourse } from './edit.ts';
import { listCourses } from './list.ts';
import {
  archiveCourse,
  deleteDraft,
  publishCourse,
  restoreCourse,
  unpublishCourse,
} from './publish.ts';
import { previewCourse, readCourse } from './read.ts';

export const courseHandlers: Handlers<Contract['courses']> = {
  list: (context, { caller, input }) => listCourses(context, caller, input),

  async create(context, { caller, input, once }) {
    const id = await once((inside) => createCourse(inside, caller, input));
    return readCourse(context, caller, id);
  },

  get: (context, { caller, params }) => readCourse(context, caller, params.id),

  preview: (context, { caller, params, input }) =>
    previewCourse(context, caller, params.id, input.as),

  async update(context, { caller, params, input, once }) {
    await once((inside) => updateCourse(inside, caller, params.id, input));
    return readCourse(context, caller, params.id);
  },

  async publish(context, { caller, params, once }) {
    await once((inside) => publishCourse(inside, caller, params.id));
    return readCourse(context, caller, params.id);
  },

  async unpublish(context, { caller, params, once }) {
    await once((inside) => unpublishCourse(inside, caller, params.id));
    return readCourse(context, caller, params.id);
  },

  async archive(context, { caller, params, once }) {
    await once((inside) => archiveCourse(inside, caller, params.id));
    return readCourse(context, caller, params.id);
  },

  async restore(context, { caller, params, once }) {
    await once((inside) => restoreCourse(inside, caller, params.id));
    return readCourse(context, caller, params.id);
  },

  remove: (_context, { caller, params, once }) =>
    once((inside) => deleteDraft(inside, caller, params.id)),
};
