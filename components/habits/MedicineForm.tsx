/** Asks for the dose times, and adds one habit with a reminder for each. */
import { type ReactNode, useState } from 'react';

import { useMember } from '@/components/hooks/use-member';
import { TopBar } from '@/components/navigation/TopBar';
import { useGoBack } from '@/components/navigation/use-go-back';
import { ExactAlarmCard } from '@/components/reminders/ExactAlarmCard';
import { NotificationPermissionNotice } from '@/components/reminders/NotificationPermissionNotice';
import { ReminderRow } from '@/components/reminders/ReminderRow';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { FieldError } from '@/components/ui/FieldError';
import type { IconName } from '@/components/ui/Icon';
import { ListCard } from '@/components/ui/ListCard';
import { Screen } from '@/components/ui/Screen';
import type { Tone } from '@/components/ui/theme';
import { HABIT_STRINGS } from '@/constants/strings/habits';
import {
  DEFAULT_DOSE_TIMES,
  type Dose,
  DOSES,
  type DoseTimes,
  listMedicineInputs,
} from '@/lib/habits/starters';
import { addStarterHabits } from '@/store/habit-actions';

import { ReminderNameRow } from './ReminderNameRow';

const STRINGS = HABIT_STRINGS.medicine;

const DOSE_TILES: Record<Dose, { icon: IconName; tone: Tone }> = {
  morning: { icon: 'partly-sunny-outline', tone: 'warning' },
  midday: { icon: 'sunny-outline', tone: 'success' },
  evening: { icon: 'restaurant-outline', tone: 'primary' },
  bedtime: { icon: 'moon-outline', tone: 'support' },
};

export function MedicineForm(): ReactNode {
  const member = useMember();
  const goBack = useGoBack();
  const [doseTimes, setDoseTimes] = useState<DoseTimes>({ morning: DEFAULT_DOSE_TIMES.morning });
  const [showsNameInReminder, setShowsNameInReminder] = useState(false);
  // Stays true after a save, so the button is inert while the form slides away.
  const [isSubmitted, setIsSubmitted] = useState(false);
  const inputs = listMedicineInputs(doseTimes, showsNameInReminder);

  async function submitForm(): Promise<void> {
    setIsSubmitted(true);
    if (!(await addStarterHabits(member, inputs))) return setIsSubmitted(false);
    void member.services.notifier.requestPermission();
    goBack();
  }

  const footer = (
    <>
      {inputs.length === 0 && <FieldError message={STRINGS.doseRequired} />}
      <Button
        label={STRINGS.formatSubmit(inputs.length)}
        disabled={inputs.length === 0 || isSubmitted}
        onPress={submitForm}
      />
    </>
  );
  return (
    <Screen header={<TopBar title={STRINGS.title} leading="close" />} footer={footer}>
      <AppText color="onSurfaceVariant">{STRINGS.message}</AppText>
      <NotificationPermissionNotice />
      <ListCard>
        {DOSES.map((dose) => (
          <ReminderRow
            key={dose}
            {...DOSE_TILES[dose]}
            label={STRINGS.doses[dose]}
            time={doseTimes[dose] ?? null}
            defaultTime={DEFAULT_DOSE_TIMES[dose]}
            onChange={(time) => setDoseTimes({ ...doseTimes, [dose]: time })}
          />
        ))}
      </ListCard>
      <ListCard>
        <ReminderNameRow isOn={showsNameInReminder} onChange={setShowsNameInReminder} />
      </ListCard>
      <ExactAlarmCard />
      <AppText variant="caption" color="onSurfaceVariant">
        {STRINGS.caution}
      </AppText>
    </Screen>
  );
}
