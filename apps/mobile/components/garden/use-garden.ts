import { useEffect } from 'react';
import { gardenQuery } from '@/lib/queries/garden';
import { useToday } from '@/lib/use-today';

/** The garden, fetched again when midnight passes on an open screen. */
export function useGarden() {
  const garden = gardenQuery.useQuery({});
  const today = useToday();
  const { refetch, isSuccess, data } = garden;
  const date = isSuccess ? data?.date : undefined;
  useEffect(() => {
    if (date && date < today) void refetch();
  }, [date, today, refetch]);
  return garden;
}
