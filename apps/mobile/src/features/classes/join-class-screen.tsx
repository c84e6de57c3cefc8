import { useLocalSearchParams } from 'expo-router';
import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { z } from 'zod';

import { unwrapResponse } from '@/api/client';
import type { Schemas } from '@/api/types';
import { useWrite } from '@/api/use-write';
import { RowGroup } from '@/components/card';
import { ChecklistField } from '@/components/form/choice-field';
import { Form } from '@/components/form/form';
import { TextField } from '@/components/form/text-field';
import { useAppForm } from '@/components/form/use-app-form';
import { Notice } from '@/components/notice';
import { Row } from '@/components/row';
import { Screen } from '@/components/screen';
import { Text } from '@/components/text';
import { IconTile } from '@/components/tile';
import { CODE_LENGTH, extractCode, formatCode } from '@/features/invitations/code';
import { joinDetails } from '@/lib/text';
import { useServices } from '@/services/provider';
import { typography } from '@/theme/tokens';

import { ClassAvatar } from './class-avatar';
import { useOpenClass } from './current-class';

type Invitation = Schemas['InvitationPreview'] & { code: string };

interface CodeFormProps {
  linkedCode: string;
  onFound: (invitation: Invitation) => void;
}

function CodeForm({ linkedCode, onFound }: CodeFormProps) {
  const { t } = useTranslation();
  const { api } = useServices();
  const form = useAppForm({
    schema: z.object({
      code: z
        .string()
        .transform(extractCode)
        .refine((code) => code.length === CODE_LENGTH, t('classes.join.codeLength')),
    }),
    defaultValues: { code: formatCode(linkedCode) },
    save: async (body) => ({
      ...body,
      ...(await unwrapResponse(api.POST('/invitations/preview', { body }))),
    }),
    onSaved: onFound,
  });

  const submit = useEffectEvent(form.submit);
  useEffect(() => {
    if (linkedCode) void submit();
  }, [linkedCode]);
  const codeError = form.formState.errors.code;

  return (
    <Form
      form={{
        ...form,
        hasUnsavedInput: false,
        errorMessage: codeError ? undefined : form.errorMessage,
      }}
      submitLabel={t('common.continue')}
    >
      <Text color="secondaryText">{t('classes.join.intro')}</Text>
      <TextField
        control={form.control}
        name="code"
        label={t('classes.join.code')}
        placeholder="XXXX-XXXX"
        formatText={formatCode}
        autoFocus={!linkedCode}
        autoCapitalize="characters"
        autoCorrect={false}
        maxFontSizeMultiplier={1.4}
        style={styles.code}
        onSubmitEditing={form.submit}
      />
      {codeError?.type === 'server' && <Notice message={t('classes.join.invalidHint')} />}
    </Form>
  );
}

function JoinForm({ invitation }: { invitation: Invitation }) {
  const { t } = useTranslation();
  const write = useWrite();
  const openClass = useOpenClass();
  const { code, label, school, schoolYear, role, childName, children } = invitation;
  const form = useAppForm({
    schema: z.object({ childIds: z.array(z.string()) }),
    defaultValues: { childIds: [] },
    save: ({ childIds }) => write('post', '/invitations/accept', { body: { code, childIds } }),
    onSaved: ({ id }) => openClass(id),
  });

  return (
    <Form form={form} submitLabel={t('classes.join.submit')}>
      <RowGroup>
        <Row
          leading={<ClassAvatar label={label} />}
          title={t('classes.name', { label })}
          subtitle={joinDetails(school, schoolYear)}
        />
        <Row
          leading={<IconTile icon="person-outline" tone="info" />}
          title={t('classes.join.role', { role: t(`classes.roles.${role}`) })}
          subtitle={childName && t('classes.join.invitedChild', { childName })}
        />
      </RowGroup>
      {children.length > 0 && (
        <>
          <Notice message={t('classes.join.approvalHint')} />
          <ChecklistField
            control={form.control}
            name="childIds"
            label={t('classes.join.pickChildren')}
            options={children.map(({ id, name }) => ({ value: id, label: name }))}
          />
        </>
      )}
    </Form>
  );
}

function JoinSteps({ linkedCode }: { linkedCode: string }) {
  const [invitation, setInvitation] = useState<Invitation>();
  if (invitation) return <JoinForm invitation={invitation} />;
  return <CodeForm linkedCode={linkedCode} onFound={setInvitation} />;
}

export function JoinClassScreen() {
  const { t } = useTranslation();
  const { code = '' } = useLocalSearchParams<{ code?: string }>();
  return (
    <Screen title={t('classes.join.title')}>
      {/* Another link opened on this screen starts again with its own code. */}
      <JoinSteps key={code} linkedCode={code} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  code: { ...typography.title, minHeight: 68, letterSpacing: 4, textAlign: 'center' },
});
