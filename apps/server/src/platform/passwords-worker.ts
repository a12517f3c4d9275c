import { compareSync, hashSync } from 'bcryptjs';

export function hash(task: { password: string; cost: number }): string {
  return hashSync(task.password, task.cost);
}

export function matches(task: { password: string; hash: string }): boolean {
  return compareSync(task.password, task.hash);
}
