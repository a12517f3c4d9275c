import { useRef, useState, type RefObject } from 'react';
import type { TextInput } from 'react-native';
import { NO_PICK, pointsOf, shownMark, type Edit, type Line } from './marks';
import { useShortcuts } from './use-shortcuts';

export interface MarkingKeys {
  /** The answer that the keys act on: the first without a mark, or else the last. */
  line: Line | undefined;
  /** The criterion of its rubric that the next number key is for. */
  criterion: number;
  pointsRef: RefObject<TextInput | null>;
  feedbackRef: RefObject<TextInput | null>;
}

interface Commands {
  change: (line: Line, changes: Partial<Edit>) => void;
  save: () => void;
  sendBack: () => void;
  skip: (() => void) | undefined;
}

/** Without commands, as during a save, the keys do nothing. */
export function useMarkingKeys(lines: Line[], commands: Commands | undefined): MarkingKeys {
  const pointsRef = useRef<TextInput>(null);
  const feedbackRef = useRef<TextInput>(null);
  const [lastKeyed, setLastKeyed] = useState(-1);

  const byHand = lines.filter(({ isByHand }) => isByHand);
  const line = byHand.find((each) => pointsOf(each) === null) ?? byHand.at(-1);
  const mark = line && shownMark(line);
  const picks = Array.isArray(mark) ? mark : [];
  // Once each criterion has a level, the keys go round again, so that a slip can be put right.
  const firstOpen = picks.indexOf(NO_PICK);
  const criterion = firstOpen === -1 ? (lastKeyed + 1) % Math.max(1, picks.length) : firstOpen;

  function pick(level: number): void {
    if (!line) return;
    commands?.change(line, {
      mark: picks.map((earlier, index) => (index === criterion ? level : earlier)),
    });
    setLastKeyed(criterion);
  }

  const levels = picks.length > 0 ? (line?.question.rubric?.[criterion]?.levels ?? []) : [];
  useShortcuts({
    ...Object.fromEntries(levels.map((_, level) => [level + 1, () => pick(level)])),
    p: () => pointsRef.current?.focus(),
    f: () => feedbackRef.current?.focus(),
    s: commands?.save,
    r: commands?.sendBack,
    n: commands?.skip,
  });

  return { line, criterion, pointsRef, feedbackRef };
}
