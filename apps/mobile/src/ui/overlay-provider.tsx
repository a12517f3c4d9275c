import { createContext, use, useEffect, useId, useRef, useState, type ReactNode } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';

import { ConfirmDialog, type Question } from './confirm-dialog';
import { afterSheetCloses } from './sheet-frame';
import { ToastBar, type Toast } from './toast-bar';

type Commands = {
  confirm: (question: Question) => Promise<boolean>;
  toast: (message: string, options?: Omit<Toast, 'message'>) => void;
  /** Puts a sheet on top of the others, and gives the function that takes it off. */
  raise: (sheetId: string) => () => void;
};

const TOAST_MS = 4000;
const TOAST_WITH_ACTION_MS = 10_000;

const CommandsContext = createContext<Commands | null>(null);
const TopContext = createContext<{ sheetId?: string; overlays?: ReactNode }>({});

/**
 * Holds the one confirmation dialog and the one toast. They are drawn inside the topmost open
 * sheet, because iOS cannot present two sibling modals and a toast would lie under one.
 * Mount it below `ThemeProvider` and the safe-area provider.
 */
export function OverlayProvider({ children }: { children: ReactNode }): ReactNode {
  const [sheetIds, setSheetIds] = useState<string[]>([]);
  const [question, setQuestion] = useState<Question | null>(null);
  const [toast, setToast] = useState<Toast | null>(null);
  const settle = useRef<(confirmed: boolean) => void>(null);

  const [commands] = useState<Commands>(() => ({
    confirm: (next) =>
      new Promise((resolve) => {
        settle.current?.(false);
        settle.current = resolve;
        setQuestion(next);
      }),
    toast: (message, options) => setToast({ message, ...options }),
    raise: (sheetId) => {
      setSheetIds((ids) => [...ids, sheetId]);
      return () => setSheetIds((ids) => ids.filter((id) => id !== sheetId));
    },
  }));

  useEffect(() => {
    if (!toast) return;
    // iOS has no live regions.
    if (Platform.OS === 'ios') AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(() => setToast(null), toast.action ? TOAST_WITH_ACTION_MS : TOAST_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  function answer(confirmed: boolean): void {
    const resolve = settle.current;
    settle.current = null;
    setQuestion(null);
    afterSheetCloses(() => resolve?.(confirmed));
  }

  const sheetId = sheetIds.at(-1);
  const overlays = (
    <>
      <ToastBar toast={toast} atTop={Boolean(sheetId)} onDismiss={() => setToast(null)} />
      {question && <ConfirmDialog question={question} onAnswer={answer} />}
    </>
  );

  return (
    <CommandsContext value={commands}>
      <TopContext value={{ sheetId, overlays }}>{children}</TopContext>
      {sheetId ? null : overlays}
    </CommandsContext>
  );
}

function useCommands(): Commands {
  const commands = use(CommandsContext);
  if (!commands) throw new Error('Sheets, confirmations and toasts need an OverlayProvider.');
  return commands;
}

/** `if (await confirm({ title, confirmLabel })) …`. Closing the dialog answers no. */
export function useConfirm(): Commands['confirm'] {
  return useCommands().confirm;
}

/** `toast(message, { action: { label, onPress } })`. A new toast replaces the last. */
export function useToast(): Commands['toast'] {
  return useCommands().toast;
}

/** Where an open sheet draws the dialog and the toast while it is the topmost. */
export function OverlayOutlet(): ReactNode {
  const id = useId();
  const { raise } = useCommands();
  const { sheetId, overlays } = use(TopContext);
  useEffect(() => raise(id), [raise, id]);
  return sheetId === id ? overlays : null;
}
