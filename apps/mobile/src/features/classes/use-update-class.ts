import { useRef } from 'react';

import { CLASSES_KEY } from '@/api/query-client';
import type { Schemas, SchoolClass } from '@/api/types';
import { useWrite } from '@/api/use-write';
import { useServices } from '@/services/provider';

import { useCurrentClass } from './current-class';

type ClassChange = Omit<Schemas['ClassUpdateRequest'], 'version'>;

/** Sends changes one at a time, since each needs the version that the previous one produced. */
export function useUpdateClass() {
  const { queryClient } = useServices();
  const schoolClass = useCurrentClass();
  const write = useWrite();
  const lastUpdate = useRef(Promise.resolve());

  async function sendChange(change: ClassChange): Promise<void> {
    const classes = queryClient.getQueryData<SchoolClass[]>(CLASSES_KEY);
    const { version } = classes?.find(({ id }) => id === schoolClass.id) ?? schoolClass;
    try {
      await write('patch', '/classes/{classId}', { body: { version, ...change } });
    } catch (error) {
      // After a version conflict, the next attempt needs the current version.
      void queryClient.invalidateQueries({ queryKey: CLASSES_KEY });
      throw error;
    }
  }

  return (change: ClassChange): Promise<void> => {
    const update = lastUpdate.current.then(() => sendChange(change));
    lastUpdate.current = update.catch(() => undefined);
    return update;
  };
}
