import { useQuery } from '@tanstack/react-query';
import { api } from '@/platform/api';

/** Whether to offer a new institution. It is offered until the server has said no. */
export function useCreationOpen(): boolean {
  const { data } = useQuery({
    queryKey: ['institutions.creation'],
    queryFn: ({ signal }) => api.institutions.creation(undefined, { signal }),
  });
  return data?.open ?? true;
}
