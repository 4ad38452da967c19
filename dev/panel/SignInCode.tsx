/** Shows the latest code that the development server issued for the typed address. */
import { type ReactNode, useEffect, useState } from 'react';
import { useStore } from 'zustand';

import { useAppStores } from '@/components/hooks/use-app-stores';
import { AppText } from '@/components/ui/AppText';
import { issuedCodeCount } from '@/dev/demo-state';
import { fetchSignInCode } from '@/dev/dev-api';

export function SignInCode(): ReactNode {
  const { onboarding, services } = useAppStores();
  const codeCount = useStore(issuedCodeCount);
  const [code, setCode] = useState<string | null>(null);

  useEffect(() => {
    const { email } = onboarding.state.getState();
    if (codeCount > 0 && email) fetchSignInCode(services.transport, email).then(setCode, () => setCode(null));
  }, [codeCount, onboarding, services]);

  return (
    code && (
      <AppText selectable variant="captionStrong" color="warning">
        Sign-in code: {code}
      </AppText>
    )
  );
}
