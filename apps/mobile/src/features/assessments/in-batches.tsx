import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/ui/button';

const BATCH = 25;

interface Props<Item> {
  items: readonly Item[];
  children: (item: Item, index: number) => ReactNode;
}

/** Draws a long list a part at a time, so that its sheet opens at once. */
export function InBatches<Item>({ items, children }: Props<Item>): ReactNode {
  const { t } = useTranslation();
  const [count, setCount] = useState(BATCH);
  return (
    <>
      {items.slice(0, count).map(children)}
      {items.length > count && (
        <Button
          variant="secondary"
          label={t('library.showMore')}
          onPress={() => setCount(count + BATCH)}
        />
      )}
    </>
  );
}
