/** The Demo panel's controls. */
import { Sheet } from '@/components/ui/Sheet';
import type { ReactNode } from 'react';

import type { DemoControls } from '@/dev/demo-controls';

import { DeviceSection } from './DeviceSection';
import { SignInCode } from './SignInCode';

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
    </Sheet>
  );
}
