import type { ReplyOf } from '@lectern/core/client';
import type { Contract } from '@lectern/core/contract';

export type Profile = ReplyOf<Contract['reports']['member']>;
