import type { Contract } from '@lectern/core/contract';
import { shareCourse } from '../../../scenario/storefront.ts';
import type { Cases } from '../case.ts';

export const storefrontCases: Cases<Contract['storefront']> = {
  catalogueLink: ({ trainer }) => ({ owner: trainer, request: {} }),
  setPublic: ({ admin }) => ({ owner: admin, request: { isPublic: true } }),
  courseLink: ({ trainer, course }) => ({ owner: trainer, request: { id: course.id } }),
  async offer({ server, admin, course }) {
    const { coursePage } = await shareCourse(admin, course.id);
    return { owner: server.visitor, request: { coursePage } };
  },
};
