/** Leaves the current screen. */
import { router, useNavigation } from 'expo-router';

import { useStartRoute } from './use-start-route';

/** A screen opened by a link or a notification has no history, so it returns to the start route. */
export function useGoBack(): () => void {
  const navigation = useNavigation();
  const startRoute = useStartRoute();
  return () => {
    // A double tap must not also leave the screen underneath.
    if (!navigation.isFocused()) return;
    if (router.canGoBack()) router.back();
    else router.replace(startRoute);
  };
}
