import { useIsWide } from './use-is-wide';

/** About what a phone's header holds on its two lines. */
const LONGEST_TITLE = 36;

/** Whether the header would show all of a title. One that it would cut goes in the body. */
export function useFitsHeader(title: string): boolean {
  return useIsWide() || title.length <= LONGEST_TITLE;
}
