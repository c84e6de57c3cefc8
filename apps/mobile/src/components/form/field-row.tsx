import { Children, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { Inline } from '../stack';

interface FieldRowProps {
  /** The narrowest width of each field at the default text size. Spare width is shared in proportion. */
  minWidths: number[];
  children: ReactNode;
}

/** Short fields side by side. They stack when the screen is narrow or the text is large. */
export function FieldRow({ minWidths, children }: FieldRowProps) {
  const { fontScale } = useWindowDimensions();
  return (
    <Inline align="flex-start" wrap>
      {Children.map(children, (field, index) => {
        const width = (minWidths[index] ?? 0) * fontScale;
        return (
          field && <View style={{ flexBasis: width, flexGrow: width, flexShrink: 1 }}>{field}</View>
        );
      })}
    </Inline>
  );
}
