import { useQuery } from '@tanstack/react-query';
import { Redirect, Stack } from 'expo-router';
import { useStore } from 'zustand';

import { QueryGate } from '@/components/query-states';
import { Screen } from '@/components/screen';
import { CurrentClassContext, findCurrentClass } from '@/features/classes/current-class';
import { getClassesQuery } from '@/features/classes/queries';
import { ClassPrefetch } from '@/features/offline/prefetch';
import { useServices } from '@/services/provider';

import { useStackOptions } from './use-stack-options';

/** Gives the screens inside a class their class, or sends the user to pick one. */
export function ClassLayout() {
  const { api, preferences } = useServices();
  const selectedClassId = useStore(preferences, (state) => state.selectedClassId);
  const classesQuery = useQuery(getClassesQuery(api));
  const stackOptions = useStackOptions();

  const classes = classesQuery.data;
  if (!classes) {
    return (
      <Screen title="Skarbik" hasBackButton={false}>
        <QueryGate query={classesQuery}>{() => null}</QueryGate>
      </Screen>
    );
  }

  const schoolClass = findCurrentClass(classes, selectedClassId);
  if (!schoolClass) return <Redirect href="/classes" />;
  return (
    <CurrentClassContext key={schoolClass.id} value={schoolClass}>
      <Stack screenOptions={stackOptions} />
      <ClassPrefetch />
    </CurrentClassContext>
  );
}
