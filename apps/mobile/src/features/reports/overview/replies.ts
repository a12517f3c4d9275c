import type { ReplyOf } from '@lectern/core/client';
import type { Contract } from '@lectern/core/contract';
import type { Filter } from '../parts/use-report-filter';

export interface SummaryProps {
  summary: ReplyOf<Contract['reports']['summary']>;
  filter: Filter;
}

export interface InstitutionProps {
  report: ReplyOf<Contract['reports']['institution']>;
  filter: Filter;
}
