import type { TFunction } from 'i18next';
import { z } from 'zod';

import type { Schemas } from '@/api/types';
import { deriveId } from '@/lib/ids';

export const MAX_CHILD_COUNT = 60;
export const CHILD_NAME_MAX_LENGTH = 40;

const LIST_MARKER = /^\s*(\d+\s*[.):-]?|[-–•*])\s*/;

/** Read names from a typed or pasted list: one a line, or one line with commas or semicolons. */
export function parseNameList(text: string): string[] {
  const lines = text.split(/[\r\n]/).filter((line) => line.trim());
  const entries = lines.length === 1 ? text.split(/[,;]/) : lines;
  return entries
    .map((entry) =>
      entry
        .replace(LIST_MARKER, '')
        .replace(/[\s,;]+/g, ' ')
        .trim(),
    )
    .filter(Boolean);
}

/** Turn a register's "Kowalska Zofia" into "Zofia Kowalska", and back. */
export function swapNameOrder(name: string): string {
  const words = name.split(' ');
  return [...words.slice(1), ...words.slice(0, 1)].join(' ');
}

export function createNameListSchema(t: TFunction) {
  return z
    .string()
    .transform(parseNameList)
    .superRefine((names, context) => {
      const name = names.find(({ length }) => length > CHILD_NAME_MAX_LENGTH);
      if (name) {
        context.addIssue(
          t('children.errors.nameTooLong', { name, maxLength: CHILD_NAME_MAX_LENGTH }),
        );
      }
      if (names.length > MAX_CHILD_COUNT) {
        context.addIssue(t('children.errors.tooMany', { limit: MAX_CHILD_COUNT }));
      }
    });
}

export function toChildInputs(names: string[], formId: string): Schemas['ChildInputRequest'][] {
  return names.map((name, index) => ({ id: deriveId(formId, String(index)), name }));
}
