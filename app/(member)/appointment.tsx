/** Chooses what goes into the appointment summary, and shares it as a PDF. */
import { type ReactNode, useRef, useState } from 'react';
import type { TextInput } from 'react-native';

import { HabitSelector } from '@/components/appointment/HabitSelector';
import { PrivateTextOptions } from '@/components/appointment/PrivateTextOptions';
import { QuestionsField } from '@/components/appointment/QuestionsField';
import { SummaryIntro } from '@/components/appointment/SummaryIntro';
import { useAsyncAction } from '@/components/hooks/use-async-action';
import { useLocalSetting, useMember, useRecords } from '@/components/hooks/use-member';
import { TopBar } from '@/components/navigation/TopBar';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { APPOINTMENT_STRINGS as STRINGS } from '@/constants/strings/appointment';
import { validateQuestions } from '@/lib/appointment/questions';
import { SUMMARY_DAY_COUNTS, type SummaryOptions } from '@/lib/appointment/summary';
import { listHabits } from '@/lib/habits/habits';
import { QUESTIONS_DRAFT, shareAppointmentSummary } from '@/store/appointment-actions';

const RANGE_OPTIONS = SUMMARY_DAY_COUNTS.map((value) => ({ value, label: STRINGS.formatRange(value) }));

export default function AppointmentScreen(): ReactNode {
  const member = useMember();
  const habits = useRecords(({ habit }) => listHabits(habit));
  const [questions, setQuestions] = useLocalSetting(QUESTIONS_DRAFT);
  const questionsRef = useRef<TextInput>(null);
  // Not stored, so that notes and the journal must be chosen again for each summary.
  const [options, setOptions] = useState<SummaryOptions>({
    dayCount: 28,
    habitIds: habits.filter(({ archived }) => !archived).map(({ id }) => id),
    includesNotes: false,
    includesJournal: false,
  });
  const sharing = useAsyncAction(() => shareAppointmentSummary(member, options));

  function submitForm(): void {
    if (validateQuestions(questions)) questionsRef.current?.focus();
    else void sharing.run();
  }

  const footer = (
    <>
      {sharing.error && (
        <Notice icon="alert-circle-outline" title={STRINGS.errorTitle} message={STRINGS.errorMessage} />
      )}
      <Button label={STRINGS.share} icon="share-outline" isBusy={sharing.isRunning} onPress={submitForm} />
    </>
  );
  return (
    <Screen header={<TopBar title={STRINGS.title} />} footer={footer}>
      <SummaryIntro />
      <SectionHeader title={STRINGS.range} />
      <SegmentedControl
        label={STRINGS.range}
        options={RANGE_OPTIONS}
        value={options.dayCount}
        onChange={(dayCount) => setOptions({ ...options, dayCount })}
      />
      <HabitSelector
        habits={habits}
        selectedIds={options.habitIds}
        onChange={(habitIds) => setOptions({ ...options, habitIds })}
      />
      <QuestionsField ref={questionsRef} text={questions} onChange={setQuestions} />
      <PrivateTextOptions options={options} onChange={setOptions} />
    </Screen>
  );
}
