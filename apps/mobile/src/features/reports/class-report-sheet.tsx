import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import type { Schemas } from '@/api/types';
import { DateField } from '@/components/form/date-field';
import { SubmitButton } from '@/components/form/form';
import { useAppForm } from '@/components/form/use-app-form';
import { Sheet } from '@/components/sheet';
import { Text } from '@/components/text';
import { useCurrentClass } from '@/features/classes/current-class';
import { downloadFile } from '@/features/files/download';
import { useOpenLocalFile } from '@/features/files/use-open-document';
import { getToday } from '@/lib/dates';
import { useServices } from '@/services/provider';

interface ClassReportSheetProps {
  /** Supplies the default period and the class label on the report. */
  year: Schemas['SchoolYear'];
  onClose: () => void;
}

export function ClassReportSheet({ year, onClose }: ClassReportSheetProps) {
  const { t } = useTranslation();
  const services = useServices();
  const classId = useCurrentClass().id;
  const openLocalFile = useOpenLocalFile();
  const form = useAppForm({
    schema: z
      .object({ startDate: z.string(), endDate: z.string() })
      .refine(({ startDate, endDate }) => startDate <= endDate, {
        path: ['endDate'],
        message: t('reports.classReport.invalidPeriod'),
      }),
    defaultValues: { startDate: year.startDate, endDate: year.endDate },
    save: ({ startDate, endDate }) =>
      downloadFile(services, '/classes/{classId}/reports/class-report', {
        path: { classId },
        query: { schoolYear: year.name, startDate, endDate },
      }),
    onSaved(file) {
      onClose();
      openLocalFile(file);
    },
  });

  return (
    <Sheet
      title={t('reports.classReport.title')}
      isOpen
      onClose={onClose}
      footer={<SubmitButton form={form} submitLabel={t('reports.classReport.submit')} />}
    >
      <Text color="secondaryText">{t('reports.classReport.message')}</Text>
      {(['startDate', 'endDate'] as const).map((name) => (
        <DateField
          key={name}
          control={form.control}
          name={name}
          label={t(`reports.classReport.${name}`)}
          maximumDay={getToday()}
          onChange={() => void form.trigger()}
        />
      ))}
    </Sheet>
  );
}
