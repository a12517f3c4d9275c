import type { Contract } from '@lectern/core/contract';
import type { ResultOf } from '../../platform/http/router.ts';

export type Report<Name extends keyof Contract['reports']> = ResultOf<Contract['reports'][Name]>;
