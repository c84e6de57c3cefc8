import { useInfiniteQuery } from '@tanstack/react-query';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { TextButton } from '@/components/button';
import { ChecklistField } from '@/components/form/choice-field';
import type { FieldProps } from '@/components/form/text-field';
import { QueryPlaceholder } from '@/components/query-states';
import { Caption } from '@/components/text';
import { useClassScope } from '@/features/classes/current-class';
import { describeTerms } from '@/features/dues/labels';
import { getDuesQuery } from '@/features/dues/queries';
import { useFormat } from '@/i18n/use-format';
import { joinDetails } from '@/lib/text';

/** Holds the ids of the open dues that new children are billed for. */
export function OpenDuesField<Values extends FieldValues>(
  props: Pick<FieldProps<Values>, 'control' | 'name'>,
) {
  const { t } = useTranslation();
  const format = useFormat();
  const query = useInfiniteQuery(getDuesQuery(useClassScope(), 'open'));
  if (!query.data) return <QueryPlaceholder query={query} />;

  const options = query.data.pages
    .flatMap((page) => page.results)
    .map((due) => ({
      value: due.id,
      label: due.title,
      description: joinDetails(
        format.formatAmount(due.amountPerChild),
        describeTerms(due, t, format),
      ),
    }));
  if (options.length === 0) return null;
  return (
    <>
      <ChecklistField {...props} label={t('children.dues.label')} options={options} />
      {query.hasNextPage && (
        <TextButton label={t('children.dues.more')} onPress={() => query.fetchNextPage()} />
      )}
      <Caption>{t('children.dues.hint')}</Caption>
    </>
  );
}
