import 'react-native-get-random-values';

import { useState } from 'react';
import { v4, v5 } from 'uuid';

export function generateId(): string {
  return v4();
}

/** Return the same id for the same inputs, so that a form submitted twice sends the same ids. */
export function deriveId(parentId: string, name: string): string {
  return v5(name, parentId);
}

/** The id of the record that a form creates. */
export function useNewId(): string {
  return useState(generateId)[0];
}
