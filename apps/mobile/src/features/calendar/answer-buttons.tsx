import { useTranslation } from 'react-i18next';

import { Button } from '@/components/button';
import { EqualColumns } from '@/components/stack';
import { useAction } from '@/lib/use-action';

import type { EventSummary } from './events';
import { useOwnAnswer, useSaveAnswer } from './use-attendance';

export function AnswerButtons({ event }: { event: EventSummary }) {
  const { t } = useTranslation();
  const { answer } = useOwnAnswer(event);
  const saveAnswer = useSaveAnswer(event);
  const yesAction = useAction();
  const noAction = useAction();
  const unselectedYesVariant = answer ? 'outline' : 'tonal';
  return (
    <EqualColumns>
      <Button
        label={t('calendar.meeting.answers.yes')}
        icon={answer === 'no' ? undefined : 'checkmark'}
        variant={answer === 'yes' ? 'primary' : unselectedYesVariant}
        isBusy={yesAction.isBusy}
        isDisabled={noAction.isBusy}
        onPress={() => yesAction.runAction(() => saveAnswer('yes'))}
      />
      <Button
        label={t('calendar.meeting.answers.no')}
        icon={answer === 'no' ? 'close' : undefined}
        variant={answer === 'no' ? 'danger' : 'outline'}
        isBusy={noAction.isBusy}
        isDisabled={yesAction.isBusy}
        onPress={() => noAction.runAction(() => saveAnswer('no'))}
      />
    </EqualColumns>
  );
}
