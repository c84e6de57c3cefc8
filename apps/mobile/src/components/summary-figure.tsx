import { useWindowDimensions } from 'react-native';

import { Column } from './stack';
import { Amount, Text } from './text';

const LONG_AMOUNT = 10_000_00;
const NARROW_WIDTH = 360;

/** The leading figure of a SummaryCard. */
export function SummaryFigure(props: { label: string; amount: number; caption?: string }) {
  const { width, fontScale } = useWindowDimensions();
  const isTight = Math.abs(props.amount) >= LONG_AMOUNT && width / fontScale < NARROW_WIDTH;
  return (
    <Column gap="none">
      <Text variant="caption" color="onSummarySecondary">
        {props.label}
      </Text>
      <Amount value={props.amount} variant={isTight ? 'title' : 'amount'} color="onSummary" />
      {!!props.caption && (
        <Text variant="caption" color="onSummarySecondary">
          {props.caption}
        </Text>
      )}
    </Column>
  );
}
