import { spacing } from '@/theme/tokens';
import { createStyles } from '@/theme/use-theme';

import { Column, Inline } from './stack';
import { Amount, Text } from './text';

/** The small figures under the leading one of a SummaryCard. */
export function SummaryDetails({ figures }: { figures: { label: string; amount: number }[] }) {
  return (
    <Inline justify="space-between" gap="sm" wrap style={useStyles().figures}>
      {figures.map(({ label, amount }) => (
        <Column key={label} gap="none">
          <Text variant="caption" color="onSummarySecondary">
            {label}
          </Text>
          <Amount value={amount} variant="captionStrong" color="onSummary" />
        </Column>
      ))}
    </Inline>
  );
}

const useStyles = createStyles((colors) => ({
  figures: { paddingTop: spacing.md, borderTopWidth: 1, borderTopColor: colors.summaryDivider },
}));
