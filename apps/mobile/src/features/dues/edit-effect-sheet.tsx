import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Schemas } from '@/api/types';
import { Button } from '@/components/button';
import { RowGroup } from '@/components/card';
import { Icon } from '@/components/icon';
import { Notice } from '@/components/notice';
import { Row } from '@/components/row';
import { Sheet } from '@/components/sheet';
import { Amount } from '@/components/text';
import { Avatar } from '@/components/tile';
import { useFormat } from '@/i18n/use-format';
import { joinDetails } from '@/lib/text';

/** A longer list of children starts collapsed. */
const MAX_EXPANDED_CHILD_COUNT = 3;

interface EditEffectSheetProps {
  effect: Schemas['DueEditEffect'];
  onConfirm: () => void;
  onClose: () => void;
}

/** What an edit would do to the money that a due already holds. */
export function EditEffectSheet({ effect, onConfirm, onClose }: EditEffectSheetProps) {
  const { t } = useTranslation();
  const { formatAmount } = useFormat();
  const [isExpanded, setIsExpanded] = useState(effect.children.length <= MAX_EXPANDED_CHILD_COUNT);

  function describeChildEffect(child: Schemas['ChildEffect']): string {
    return joinDetails(
      child.releasedAmount > 0 &&
        t('dues.effect.childCredit', { amount: formatAmount(child.releasedAmount) }),
      child.oldRemainingAmount !== child.newRemainingAmount &&
        t('dues.effect.childRemainder', {
          oldAmount: formatAmount(child.oldRemainingAmount),
          newAmount: formatAmount(child.newRemainingAmount),
        }),
    );
  }

  return (
    <Sheet
      title={t('dues.effect.title')}
      isOpen
      onClose={onClose}
      footer={<Button label={t('dues.effect.confirm')} onPress={onConfirm} />}
    >
      <RowGroup>
        <Row
          title={t('dues.effect.expected')}
          subtitle={t('dues.effect.previously', { amount: formatAmount(effect.oldExpectedAmount) })}
          trailing={<Amount value={effect.newExpectedAmount} />}
        />
        {effect.releasedAmount > 0 && (
          <Row
            title={t('dues.effect.released')}
            subtitle={t('dues.effect.releasedHint')}
            trailing={<Amount value={effect.releasedAmount} />}
          />
        )}
      </RowGroup>
      {effect.pendingPaymentCount > 0 && (
        <Notice
          tone="info"
          message={t('dues.effect.pending', { count: effect.pendingPaymentCount })}
        />
      )}
      <RowGroup>
        {effect.children.length > 0 && (
          <Row
            title={t('dues.effect.children', { count: effect.children.length })}
            accessory={
              <Icon
                name={isExpanded ? 'chevron-up' : 'chevron-down'}
                color="secondaryText"
                size={18}
              />
            }
            onPress={() => setIsExpanded(!isExpanded)}
          />
        )}
        {isExpanded &&
          effect.children.map((child) => (
            <Row
              key={child.childId}
              leading={<Avatar name={child.childName} />}
              title={child.childName}
              subtitle={describeChildEffect(child)}
            />
          ))}
      </RowGroup>
    </Sheet>
  );
}
