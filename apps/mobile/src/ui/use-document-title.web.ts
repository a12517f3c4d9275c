import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';

/** Names the browser's tab while this screen is the one in front. */
export function useDocumentTitle(title: string): void {
  useFocusEffect(
    useCallback(() => {
      document.title = title;
    }, [title]),
  );
}
