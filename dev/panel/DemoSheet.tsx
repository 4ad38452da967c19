/** The Demo panel's controls. */
import type { ReactNode } from 'react';

import { Sheet } from '@/components/ui/Sheet';
import type { DemoControls } from '@/dev/demo-controls';

import { BillingSection } from './BillingSection';
import { CalendarSection } from './CalendarSection';
import { DeviceSection } from './DeviceSection';
import { JournalSection } from './JournalSection';
import { NotificationSection } from './NotificationSection';
import { SignInCode } from './SignInCode';
import { TimerSection } from './TimerSection';

interface DemoSheetProps {
  controls: DemoControls;
  isOpen: boolean;
  onClose(): void;
}

export function DemoSheet({ controls, ...sheetProps }: DemoSheetProps): ReactNode {
  return (
    <Sheet title="Demo" {...sheetProps}>
      <SignInCode />
      <DeviceSection controls={controls} />
      <TimerSection controls={controls} />
      <BillingSection controls={controls} />
      <CalendarSection controls={controls} />
      <JournalSection controls={controls} />
      <NotificationSection controls={controls} />
    </Sheet>
  );
}
