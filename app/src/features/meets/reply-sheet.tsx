import { getCurrentStatus } from '@kennel/domain/dogs/status';
import type { DogView } from '@kennel/domain/dogs/views';
import { meetReplyInputSchema, type MeetAnswer } from '@kennel/domain/meets/schemas';
import type { MeetView } from '@kennel/domain/meets/views';
import { mdiAccountGroup } from '@mdi/js';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { DogPicker } from '@/features/dogs/dog-picker.tsx';
import { isPuppy } from '@/features/dogs/pack-filters.ts';
import { usePackQuery } from '@/features/dogs/queries.ts';
import { useMe } from '@/lib/use-me.ts';
import { Banner } from '@/ui/banner.tsx';
import { FormSheet } from '@/ui/form/form-sheet.tsx';
import { useSchemaForm } from '@/ui/form/use-schema-form.ts';
import { QuerySheet } from '@/ui/query-sheet.tsx';
import { useReplyMutation } from './queries.ts';

interface Props {
  meet: MeetView;
  answer: MeetAnswer;
  onClose: () => void;
}

function getInitialDogIds(meet: MeetView, userId: string): string[] {
  const entry = meet.roll.find(({ user }) => user.id === userId);
  const hasChosenDogs = entry?.answer === 'yes' || entry?.answer === 'maybe';
  return hasChosenDogs ? entry.dogs.map((dog) => dog.id) : meet.usualDogIds;
}

/** Waits for the pack, so that no dog is announced, and thereby shared, without being shown. */
export function ReplySheet(props: Props): ReactNode {
  const { t } = useTranslation();
  const title = t(`meets.answers.${props.answer}`);
  return (
    <QuerySheet query={usePackQuery()} title={title} onClose={props.onClose}>
      {(pack) => <ReplyForm {...props} title={title} pack={pack} />}
    </QuerySheet>
  );
}

function ReplyForm(props: Props & { title: string; pack: DogView[] }): ReactNode {
  const { meet, answer, title, pack, onClose } = props;
  const { t } = useTranslation();
  const me = useMe();
  const replyMutation = useReplyMutation(meet.id, { showsOwnError: true });
  const form = useSchemaForm(meetReplyInputSchema, {
    answer,
    dogIds: getInitialDogIds(meet, me.id),
  });
  const { field, fieldState } = useController({ control: form.control, name: 'dogIds' });
  const dogIds = field.value ?? [];
  const unsharedNames = pack
    .filter((dog) => !dog.teamIds.includes(meet.teamId) && dogIds.includes(dog.id))
    .map((dog) => dog.name);
  const restingDogs = pack.filter(
    (dog) => dog.isOwn && getCurrentStatus(dog, meet.date).status === 'resting',
  );
  const restingNames = restingDogs.map((dog) => dog.name).join(', ');

  function canAttendMeet(dog: DogView): boolean {
    return (
      dog.isOwn && getCurrentStatus(dog, meet.date).status === 'hunting' && !isPuppy(dog, meet.date)
    );
  }

  return (
    <FormSheet
      title={title}
      submitLabel={
        dogIds.length > 0
          ? t('meets.reply.confirm', { count: dogIds.length })
          : t('meets.reply.confirmWithoutDogs')
      }
      form={form}
      onSubmit={replyMutation.mutateAsync}
      onClose={onClose}
    >
      {/* Above the picker: a sheet grows upward, so the chips do not move when this appears. */}
      {unsharedNames.length > 0 && (
        <Banner
          icon={mdiAccountGroup}
          message={t('meets.reply.sharing', {
            count: unsharedNames.length,
            names: unsharedNames.join(', '),
            team: meet.teamName,
          })}
        />
      )}
      <DogPicker
        label={t('meets.reply.dogs')}
        hint={restingNames && t('meets.reply.resting', { names: restingNames })}
        filter={canAttendMeet}
        value={dogIds}
        onChange={field.onChange}
        error={fieldState.error?.message}
      />
    </FormSheet>
  );
}
