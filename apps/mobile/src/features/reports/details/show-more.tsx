import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/ui/button';

const STEP = 50;

interface Props<Item> {
  items: Item[];
  /** How many show before any more are asked for. */
  first: number;
  children: (shown: Item[]) => ReactNode;
}

export function ShowMore<Item>({ items, first, children }: Props<Item>): ReactNode {
  const { t } = useTranslation();
  const [limit, setLimit] = useState(first);
  const count = Math.min(STEP, items.length - limit);
  return (
    <>
      {children(items.slice(0, limit))}
      {count > 0 && (
        <Button
          variant="link"
          label={t('reportDetails.showMore', { count })}
          onPress={() => setLimit(limit + STEP)}
        />
      )}
    </>
  );
}
