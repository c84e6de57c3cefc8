import type { TFunction } from 'i18next';
import { z } from 'zod';

import type { Schemas } from '@/api/types';
import { spreadDueDates } from '@/features/dues/due-form-values';
import { attachmentsSchema } from '@/features/files/attachments';
import { deriveId, generateId } from '@/lib/ids';
import { parseAmountOrZero, splitEqually } from '@/lib/money';
import { createAmountSchema, createOptionalTextSchema, createTextSchema } from '@/lib/schemas';
import { parseWallTime, splitWallTime, toWallTime } from '@/lib/wall-time';

import { EVENT_TYPES, type EventDetail, type EventType } from './events';

export const DUE_CHOICES = ['none', 'new', 'existing'] as const;

const TITLE_MAX_LENGTH = 60;
const PLACE_MAX_LENGTH = 120;
const DESCRIPTION_MAX_LENGTH = 4000;
const MAX_CAPACITY = 60;

/** Times are wall times. An empty `capacity`, `signupDeadline` or `linkedDueId` means none. */
function createEventShape(t: TFunction) {
  return z.object({
    type: z.enum(EVENT_TYPES),
    title: createTextSchema(t, TITLE_MAX_LENGTH),
    start: z.string(),
    end: z.string(),
    place: createOptionalTextSchema(t, PLACE_MAX_LENGTH),
    description: createOptionalTextSchema(t, DESCRIPTION_MAX_LENGTH),
    capacity: z.string().trim(),
    signupDeadline: z.string(),
    dueChoice: z.enum(DUE_CHOICES),
    linkedDueId: z.string(),
    newDue: z.object({
      id: z.string(),
      installmentId: z.string(),
      installmentCount: z.string(),
      amountPerChild: z.string(),
      deadline: z.string(),
    }),
    attachments: attachmentsSchema,
  });
}

export type EventFormValues = z.infer<ReturnType<typeof createEventShape>>;

function isValidCapacity(text: string): boolean {
  return /^\d+$/.test(text) && Number(text) >= 1 && Number(text) <= MAX_CAPACITY;
}

export function createEventSchema(t: TFunction) {
  return createEventShape(t).superRefine((values, context) => {
    const addIssue = (path: string, message: string) =>
      context.addIssue({ code: 'custom', path: path.split('.'), message });

    if (values.end < values.start) addIssue('end', t('calendar.editor.errors.end'));
    // The remaining fields are hidden for other types, so their values must not block saving.
    if (values.type !== 'trip') return;

    if (values.capacity && !isValidCapacity(values.capacity)) {
      addIssue('capacity', t('calendar.editor.errors.capacity', { maxCapacity: MAX_CAPACITY }));
    }
    if (values.signupDeadline > values.start) {
      addIssue('signupDeadline', t('calendar.editor.errors.signupDeadline'));
    }
    if (values.dueChoice === 'existing' && !values.linkedDueId) {
      addIssue('linkedDueId', t('calendar.editor.errors.linkedDue'));
    }
    const amountIssue = createAmountSchema(t).safeParse(values.newDue.amountPerChild).error
      ?.issues[0];
    if (values.dueChoice === 'new' && amountIssue) {
      addIssue('newDue.amountPerChild', amountIssue.message);
    }
  });
}

/** A meeting is proposed after working hours, and any other event during lessons. */
export function getDefaultTimes(type: EventType, day: string): { start: string; end: string } {
  const [start, end] = type === 'meeting' ? ['17:00', '19:00'] : ['09:00', '11:00'];
  return { start: `${day}T${start}`, end: `${day}T${end}` };
}

export function getNewEventValues(day: string): EventFormValues {
  return {
    type: 'trip',
    title: '',
    ...getDefaultTimes('trip', day),
    place: '',
    description: '',
    capacity: '',
    signupDeadline: '',
    dueChoice: 'none',
    linkedDueId: '',
    newDue: {
      id: generateId(),
      installmentId: generateId(),
      installmentCount: '1',
      amountPerChild: '',
      deadline: day,
    },
    attachments: [],
  };
}

/** A draft that an earlier release queued has no `installmentCount`. */
export function upgradeEventDraft(draft: EventFormValues): EventFormValues {
  return {
    ...draft,
    newDue: { ...draft.newDue, installmentCount: draft.newDue.installmentCount ?? '1' },
  };
}

export function getStoredEventValues(event: EventDetail): EventFormValues {
  const start = toWallTime(event.start);
  return {
    ...getNewEventValues(splitWallTime(start).day),
    type: event.type,
    title: event.title,
    start,
    end: toWallTime(event.end),
    place: event.place,
    description: event.description,
    capacity: event.capacity?.toString() ?? '',
    signupDeadline: event.signupDeadline ? toWallTime(event.signupDeadline) : '',
    dueChoice: event.linkedDue ? 'existing' : 'none',
    linkedDueId: event.linkedDue?.id ?? '',
    attachments: event.attachments,
  };
}

function formatInstant(wallTime: string): string {
  return parseWallTime(wallTime).toISOString();
}

/** Equal installments, evenly spaced up to the deadline. */
export function buildInstallments(newDue: EventFormValues['newDue']) {
  const { installmentId, amountPerChild, deadline } = newDue;
  const installmentCount = Number(newDue.installmentCount);
  const dueDates = spreadDueDates(deadline, installmentCount);
  return splitEqually(parseAmountOrZero(amountPerChild), installmentCount).map((amount, index) => ({
    id: index === 0 ? installmentId : deriveId(installmentId, String(index)),
    amount,
    dueDate: dueDates[index] ?? deadline,
  }));
}

function buildNewDue({ title, newDue }: EventFormValues): Schemas['EventDueInputRequest'] {
  const { id, deadline } = newDue;
  const amountPerChild = parseAmountOrZero(newDue.amountPerChild);
  return { id, title, amountPerChild, deadline, installments: buildInstallments(newDue) };
}

/** Only a trip's form shows the due, so any other event keeps `storedDueId`. */
export function buildEventTerms(values: EventFormValues, storedDueId: string | null = null) {
  const { title, place, description, capacity, signupDeadline, dueChoice } = values;
  const terms = {
    title,
    start: formatInstant(values.start),
    end: formatInstant(values.end),
    place,
    description,
  };
  if (values.type !== 'trip') return { ...terms, linkedDueId: storedDueId };
  return {
    ...terms,
    capacity: capacity ? Number(capacity) : null,
    signupDeadline: signupDeadline ? formatInstant(signupDeadline) : null,
    linkedDueId: dueChoice === 'existing' ? values.linkedDueId : null,
    newDue: dueChoice === 'new' ? buildNewDue(values) : null,
  };
}
