import { CLASSES_KEY } from '@/api/query-client';
import type { Schemas } from '@/api/types';
import { useWrite } from '@/api/use-write';
import { useServices } from '@/services/provider';

import { useCurrentClass } from './current-class';

type ClassChange = Omit<Schemas['ClassUpdateRequest'], 'version'>;

export function useUpdateClass() {
  const { queryClient } = useServices();
  const { version } = useCurrentClass();
  const write = useWrite();
  return async (change: ClassChange): Promise<void> => {
    try {
      await write('patch', '/classes/{classId}', { body: { version, ...change } });
    } catch (error) {
      // After a version conflict, the next attempt needs the current version.
      void queryClient.invalidateQueries({ queryKey: CLASSES_KEY });
      throw error;
    }
  };
}
