import type { ReactNode } from 'react';
import { ReportsScreen } from '@/features/reports/reports-screen';

export default function CourseReportsRoute(): ReactNode {
  return <ReportsScreen back="/reports" />;
}
