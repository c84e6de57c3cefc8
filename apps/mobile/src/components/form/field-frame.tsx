import type { ReactNode } from 'react';

import { radius, size, spacing, typography } from '@/theme/tokens';
import { createStyles } from '@/theme/use-theme';

import { Column } from '../stack';
import { Caption, Text } from '../text';

interface FieldFrameProps {
  label: string;
  hint?: string;
  error?: string;
  children: ReactNode;
}

export function FieldFrame({ label, hint, error, children }: FieldFrameProps) {
  return (
    <Column gap="xs">
      <Text variant="captionStrong" color="secondaryText">
        {label}
      </Text>
      {children}
      {error ? <FieldError message={error} /> : !!hint && <Caption>{hint}</Caption>}
    </Column>
  );
}

export function FieldError({ message }: { message?: string }) {
  if (!message) return null;
  return (
    <Caption color="danger" role="alert">
      {message}
    </Caption>
  );
}

export const useFieldStyles = createStyles((colors) => ({
  box: {
    minHeight: size.button,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: 14,
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: colors.fieldBorder,
    backgroundColor: colors.card,
  },
  focusedBox: { borderColor: colors.primary, boxShadow: `0 0 0 1px ${colors.primary}` },
  invalidBox: { borderColor: colors.danger },
  focusedInvalidBox: { boxShadow: `0 0 0 1px ${colors.danger}` },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: size.button - 2,
    padding: 0,
    fontFamily: typography.body.fontFamily,
    fontSize: typography.body.fontSize,
    color: colors.text,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multilineInput: { minHeight: 120, paddingVertical: spacing.md, textAlignVertical: 'top' },
  value: { flexGrow: 1, flexShrink: 1, paddingVertical: spacing.xs },
}));
