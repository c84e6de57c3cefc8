import { type ReactNode, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

import { IconButton } from './button';
import { RowGroup } from './card';
import type { IconName } from './icon';
import { Row } from './row';
import { Sheet, type SheetProps } from './sheet';
import { IconTile } from './tile';

export interface SheetAction {
  label: string;
  description?: string;
  icon: IconName;
  isDestructive?: boolean;
  onPress: () => unknown;
}

interface ActionSheetProps extends Pick<SheetProps, 'title' | 'isOpen' | 'onClose'> {
  /** A `false` entry is an action that does not apply. */
  actions: (SheetAction | false)[];
  children?: ReactNode;
}

/** Keep it mounted while closed: on iOS the chosen action runs after the sheet has gone. */
export function ActionSheet({ actions, children, ...sheet }: ActionSheetProps) {
  const pendingAction = useRef<SheetAction | null>(null);

  function runPendingAction() {
    const action = pendingAction.current;
    pendingAction.current = null;
    action?.onPress();
  }

  function selectAction(action: SheetAction) {
    pendingAction.current = action;
    sheet.onClose();
    // iOS cannot present a sheet, dialog or picker while another is being dismissed.
    if (Platform.OS !== 'ios') runPendingAction();
  }

  return (
    <Sheet {...sheet} onDismiss={runPendingAction}>
      {children}
      <RowGroup>
        {actions
          .filter((action) => action !== false)
          .map((action) => (
            <Row
              key={action.label}
              title={action.label}
              subtitle={action.description}
              leading={
                <IconTile icon={action.icon} tone={action.isDestructive ? 'danger' : 'success'} />
              }
              onPress={() => selectAction(action)}
            />
          ))}
      </RowGroup>
    </Sheet>
  );
}

/** The "…" button of a header, with its sheet. */
export function ActionMenu(props: Pick<ActionSheetProps, 'title' | 'actions'>) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <IconButton
        label={t('common.moreActions')}
        icon="ellipsis-horizontal"
        onPress={() => setIsOpen(true)}
      />
      <ActionSheet {...props} isOpen={isOpen} onClose={() => setIsOpen(false)} />
    </>
  );
}
