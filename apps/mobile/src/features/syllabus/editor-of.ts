import type { Href } from 'expo-router';
import type { Listed } from './describe-entry';

export function editorOf({ kind, item }: Listed): Href {
  return `/${kind}s/${item.id}/edit`;
}
