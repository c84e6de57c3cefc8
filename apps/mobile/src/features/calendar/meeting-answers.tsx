import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';

import type { Schemas } from '@/api/types';
import { Badge } from '@/components/badge';
import { Card, RowGroup } from '@/components/card';
import { ProgressBar } from '@/components/progress-bar';
import { Row } from '@/components/row';
import { GroupLabel, Section } from '@/components/section';
import { Inline } from '@/components/stack';
import { Avatar } from '@/components/tile';

const GROUPS = [
  { key: 'yes', answer: 'yes' },
  { key: 'no', answer: 'no' },
  { key: 'none', answer: null },
] as const;

/** Treasurers and teachers get the names. Parents get the counts only. */
export function MeetingAnswers({ meeting }: { meeting: Schemas['MeetingDetail'] }) {
  const { t } = useTranslation();
  const { yesCount, noCount, answers } = meeting;
  const groups = GROUPS.map(({ key, answer }) => ({
    key,
    members: answers.filter((member) => member.answer === answer),
  })).filter(({ members }) => members.length > 0);

  return (
    <Section title={t('calendar.meeting.attendance')}>
      <Card>
        <ProgressBar value={yesCount} total={yesCount + noCount} />
        <Inline gap="sm" justify="space-between" wrap>
          <Badge
            icon="checkmark"
            tone="success"
            label={t('calendar.meeting.yesCount', { yesCount })}
          />
          <Badge icon="close" tone="neutral" label={t('calendar.meeting.noCount', { noCount })} />
        </Inline>
      </Card>
      {groups.map(({ key, members }) => (
        <Fragment key={key}>
          <GroupLabel>{t(`calendar.meeting.groups.${key}`)}</GroupLabel>
          <RowGroup>
            {members.map(({ membershipId, name }) => (
              <Row key={membershipId} leading={<Avatar name={name} />} title={name} />
            ))}
          </RowGroup>
        </Fragment>
      ))}
    </Section>
  );
}
