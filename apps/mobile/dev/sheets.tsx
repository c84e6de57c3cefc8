/** Sheets that stand in for dialogs which the operating system would draw. */
import type { ReactNode } from 'react';
import { create } from 'zustand';

import type { DialogAdapter } from '@/adapters/dialogs';
import { Button } from '@/components/button';
import { Sheet } from '@/components/sheet';
import { Text } from '@/components/text';

const useOpenSheet = create<{ sheet: ReactNode }>(() => ({ sheet: null }));

export function SheetHost(): ReactNode {
  return useOpenSheet((state) => state.sheet);
}

/** Resolves to what the content passes to `answer`, or to null if the sheet is closed. */
export function askInSheet<Answer>(
  title: string,
  renderContent: (answer: (value: Answer | null) => void) => ReactNode,
): Promise<Answer | null> {
  return new Promise((resolve) => {
    function answer(value: Answer | null) {
      useOpenSheet.setState({ sheet: null });
      resolve(value);
    }
    useOpenSheet.setState({
      sheet: (
        <Sheet title={title} isOpen onClose={() => answer(null)}>
          {renderContent(answer)}
        </Sheet>
      ),
    });
  });
}

export const sheetDialogs: DialogAdapter = {
  async confirm({ title, message, confirmLabel, cancelLabel, isDestructive }) {
    const isConfirmed = await askInSheet<boolean>(title, (answer) => (
      <>
        {!!message && <Text color="secondaryText">{message}</Text>}
        <Button
          label={confirmLabel}
          variant={isDestructive ? 'danger' : 'primary'}
          onPress={() => answer(true)}
        />
        <Button label={cancelLabel} variant="outline" onPress={() => answer(false)} />
      </>
    ));
    return isConfirmed === true;
  },
};
