import type { MeetAnswer } from '@kennel/domain/meets/schemas';
import { isReportDue } from '@kennel/domain/meets/state';
import type { MeetView } from '@kennel/domain/meets/views';
import { mdiCheck } from '@mdi/js';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { isGone } from '@/features/dogs/pack-filters.ts';
import { usePackQuery } from '@/features/dogs/queries.ts';
import { useToday } from '@/lib/use-today.ts';
import { Button } from '@/ui/button.tsx';
import { Row } from '@/ui/layout.tsx';
import { radius, spacing } from '@/ui/theme.ts';
import { useReplyMutation } from './queries.ts';
import { ReplySheet } from './reply-sheet.tsx';

/** "Yes" comes last, under the thumb. */
const BAR_ANSWERS: MeetAnswer[] = ['no', 'maybe', 'yes'];

export function AnswerBar({ meet }: { meet: MeetView }): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const replyMutation = useReplyMutation(meet.id);
  const mayOwnDogs = usePackQuery().data?.some((dog) => dog.isOwn && !isGone(dog)) ?? true;
  const [sheetAnswer, setSheetAnswer] = useState<MeetAnswer | null>(null);
  const isMainAction = meet.viewerAnswer === null && !isReportDue(meet, today);

  function selectAnswer(answer: MeetAnswer): void {
    if (answer !== 'no' && mayOwnDogs) setSheetAnswer(answer);
    else replyMutation.mutate({ answer });
  }

  function renderButton(answer: MeetAnswer): ReactNode {
    const label = t(`meets.answers.${answer}`);
    const isCurrent = answer === meet.viewerAnswer;
    const idleVariant = answer === 'yes' && isMainAction ? 'main' : 'outlined';
    return (
      <Button
        key={answer}
        variant={isCurrent ? 'primary' : idleVariant}
        icon={isCurrent ? mdiCheck : undefined}
        label={label}
        aria-label={isCurrent ? t('meets.reply.current', { answer: label }) : label}
        loading={replyMutation.isPending && replyMutation.variables.answer === answer}
        disabled={replyMutation.isPending}
        onPress={() => selectAnswer(answer)}
        style={[styles.button, answer === 'yes' && styles.yesButton]}
      />
    );
  }

  return (
    <Row wrap role="group" aria-label={t('meets.reply.label')}>
      {BAR_ANSWERS.map(renderButton)}
      {sheetAnswer && (
        <ReplySheet meet={meet} answer={sheetAnswer} onClose={() => setSheetAnswer(null)} />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  button: {
    flexGrow: 1,
    alignSelf: 'stretch',
    paddingHorizontal: spacing.md,
    borderRadius: radius.lg,
  },
  yesButton: { flexGrow: 4, minHeight: 56 },
});
