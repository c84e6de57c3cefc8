import type { TFunction } from 'i18next';
import { z } from 'zod';

import type { Child } from '@/features/children/queries';
import { createChildPaymentSchema } from '@/features/payments/child-payment-values';
import { createOptionalTextSchema } from '@/lib/schemas';

const GIVER_NAME_MAX_LENGTH = 70;

/** The `giverMembershipId` of a giver whose name is typed. */
export const TYPED_GIVER = '';

export function createHandoverSchema(t: TFunction) {
  return z
    .object({
      payments: z.array(createChildPaymentSchema(t)),
      giverMembershipId: z.string(),
      giverName: createOptionalTextSchema(t, GIVER_NAME_MAX_LENGTH),
      receiverMembershipId: z.string(),
      date: z.string(),
    })
    .refine((values) => values.giverMembershipId !== TYPED_GIVER || values.giverName !== '', {
      path: ['giverName'],
      message: t('common.errors.required'),
    });
}

export type HandoverFormValues = z.input<ReturnType<typeof createHandoverSchema>>;

export function listGuardians(children: Child[], childId: string): Child['links'] {
  return children.find(({ id }) => id === childId)?.links.filter((link) => link.approved) ?? [];
}

/** Return an active child outside `childIds` who shares a guardian with the first of them. */
export function findSibling(children: Child[], childIds: string[]): Child | undefined {
  const guardianIds = listGuardians(children, childIds[0] ?? '').map((link) => link.membershipId);
  return children.find(
    ({ id, active }) =>
      active &&
      !childIds.includes(id) &&
      listGuardians(children, id).some((link) => guardianIds.includes(link.membershipId)),
  );
}
