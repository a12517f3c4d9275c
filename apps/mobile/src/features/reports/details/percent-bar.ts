import { formatPercent } from '@/platform/format';
import type { Bar } from '../parts/chart-card';

export function percentBar(label: string, value: number | null, onPress?: () => void): Bar {
  return { label, value, text: formatPercent(value), onPress };
}
