import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/button';
import { RowGroup, SummaryCard } from '@/components/card';
import { Row } from '@/components/row';
import { Section } from '@/components/section';
import { SummaryFigure } from '@/components/summary-figure';
import { Amount, Caption } from '@/components/text';
import { IconTile } from '@/components/tile';
import { type BasketItem, isPayable, sumBasket } from '@/features/basket/basket-items';
import { useCurrentClass } from '@/features/classes/current-class';
import { getDueIcon } from '@/features/dues/due-icon';
import { describeInstallment } from '@/features/dues/labels';
import { useFormat } from '@/i18n/use-format';
import { countDaysUntil } from '@/lib/dates';
import { getFirstName, joinDetails } from '@/lib/text';

const openBasket = () => router.push('/pay');

function OwedRow({ item }: { item: BasketItem }) {
  const { t } = useTranslation();
  const { formatDay } = useFormat();
  const hasSiblings = useCurrentClass().ownChildren.length > 1;
  const { installment, child } = item;
  const isOverdue = isPayable(item) && countDaysUntil(installment.dueDate) < 0;
  const day = formatDay(installment.dueDate, 'short');
  const deadline = isOverdue ? t('dues.overdueSince', { day }) : t('dues.until', { day });
  const details = joinDetails(
    hasSiblings && getFirstName(child.name),
    describeInstallment(installment, t),
    isPayable(item) ? deadline : t('dashboard.awaitingConfirmation'),
  );
  const payableTone = isOverdue ? 'danger' : 'success';
  return (
    <Row
      leading={
        <IconTile
          icon={isPayable(item) ? getDueIcon(installment.dueTitle) : 'hourglass-outline'}
          tone={isPayable(item) ? payableTone : 'info'}
        />
      }
      title={installment.dueTitle}
      subtitle={<Caption color={isOverdue ? 'danger' : 'secondaryText'}>{details}</Caption>}
      trailing={<Amount value={item.amount} color={isPayable(item) ? 'text' : 'secondaryText'} />}
      onPress={() => router.push(`/due/${installment.dueId}`)}
    />
  );
}

function OwedRows({ items }: { items: BasketItem[] }) {
  return (
    <RowGroup>
      {items.map((item) => (
        <OwedRow key={item.key} item={item} />
      ))}
    </RowGroup>
  );
}

function useDeadlineCaption(items: BasketItem[]): string {
  const { t } = useTranslation();
  const { formatDay } = useFormat();
  const dueDate = items.find(isPayable)?.installment.dueDate;
  if (!dueDate) return items.length > 0 ? t('dashboard.allClaimed') : t('dashboard.allPaid');
  const day = formatDay(dueDate);
  const count = countDaysUntil(dueDate);
  if (count < 0) return t('dashboard.deadlinePassed', { day });
  return count === 0 ? t('dashboard.deadlineToday') : t('dashboard.nextDeadline', { day, count });
}

/** What the user's children owe, as the Dashboard's leading card. */
export function FamilySummary({ items }: { items: BasketItem[] }) {
  const { t } = useTranslation();
  const { ownChildren } = useCurrentClass();
  const names = ownChildren.map((child) => getFirstName(child.name)).join(', ');
  const total = sumBasket(items.filter(isPayable));
  return (
    <>
      <SummaryCard>
        <SummaryFigure
          label={joinDetails(t('dashboard.owed'), names)}
          amount={total}
          caption={useDeadlineCaption(items)}
        />
        {total > 0 && (
          <Button variant="onSummary" icon="qr-code" label={t('basket.pay')} onPress={openBasket} />
        )}
      </SummaryCard>
      <OwedRows items={items} />
    </>
  );
}

/** The same for a treasurer, whose leading card is the balance. */
export function FamilySection({ items }: { items: BasketItem[] }) {
  const { t } = useTranslation();
  const { formatAmount } = useFormat();
  const total = sumBasket(items.filter(isPayable));
  const payAction = {
    label: t('basket.payAmount', { amount: formatAmount(total) }),
    onPress: openBasket,
  };
  if (items.length === 0) return null;
  return (
    <Section title={t('dashboard.ownDues')} action={total > 0 ? payAction : undefined}>
      <OwedRows items={items} />
    </Section>
  );
}
