import { type Control, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { Schemas } from '@/api/types';
import { RowGroup } from '@/components/card';
import { ChecklistField } from '@/components/form/choice-field';
import { CheckRow } from '@/components/row';
import { Section } from '@/components/section';
import { Caption } from '@/components/text';
import { type Debt, sumDebts } from '@/features/payments/debts';
import { useFormat } from '@/i18n/use-format';
import { toggleItem } from '@/lib/collections';
import { joinDetails } from '@/lib/text';

import { listWaivableDebts, type NextYearValues } from './next-year-values';

type Preview = Schemas['NextYearPreview'];
type NextYearControl = Control<NextYearValues, unknown, unknown>;

export function ClosedDuesField(props: {
  control: NextYearControl;
  openDues: Preview['openDues'];
}) {
  const { t } = useTranslation();
  const { formatAmount } = useFormat();
  const options = props.openDues.map(({ id, title, unpaidCount, remainingAmount }) => ({
    value: id,
    label: title,
    description:
      remainingAmount > 0
        ? t('reports.nextYear.unpaid', {
            count: unpaidCount,
            amount: formatAmount(remainingAmount),
          })
        : t('reports.nextYear.collected'),
  }));
  if (options.length === 0) return null;
  return (
    <>
      <ChecklistField
        control={props.control}
        name="closedDueIds"
        label={t('reports.nextYear.closedDues')}
        options={options}
      />
      <Caption>{t('reports.nextYear.closedDuesHint')}</Caption>
    </>
  );
}

interface LeavingChildrenFieldsProps {
  control: NextYearControl;
  classChildren: Preview['children'];
  debts: Debt[];
}

/** A checked child stays. An unchecked child with debts is offered a waiver. */
export function LeavingChildrenFields({
  control,
  classChildren,
  debts,
}: LeavingChildrenFieldsProps) {
  const { t } = useTranslation();
  const { formatAmount } = useFormat();
  const { field } = useController({ control, name: 'leavingChildIds' });
  const leavingChildIds = field.value;
  if (classChildren.length === 0) return null;

  const waiverOptions = classChildren.flatMap(({ id, name }) => {
    const amount = sumDebts(listWaivableDebts(debts, id));
    if (amount === 0 || !leavingChildIds.includes(id)) return [];
    const description = t('reports.nextYear.waiveAmount', { amount: formatAmount(amount) });
    return { value: id, label: name, description };
  });

  return (
    <>
      <Section title={t('reports.nextYear.stayingChildren')}>
        <RowGroup>
          {classChildren.map(({ id, name, owedAmount, credit }) => (
            <CheckRow
              key={id}
              title={name}
              subtitle={joinDetails(
                owedAmount > 0 && t('dues.remaining', { amount: formatAmount(owedAmount) }),
                credit > 0 && t('reports.credit', { amount: formatAmount(credit) }),
              )}
              isChecked={!leavingChildIds.includes(id)}
              onToggle={() => field.onChange(toggleItem(leavingChildIds, id))}
            />
          ))}
        </RowGroup>
      </Section>
      {waiverOptions.length > 0 && (
        <>
          <ChecklistField
            control={control}
            name="waivedChildIds"
            label={t('reports.nextYear.waivers')}
            options={waiverOptions}
          />
          <Caption>{t('reports.nextYear.waiversHint')}</Caption>
        </>
      )}
    </>
  );
}
