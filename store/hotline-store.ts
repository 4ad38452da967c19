/** The region whose hotlines are shown. The choice is in memory while signed out, and stored for a member. */
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { LocalSetting } from './local-settings-store';
import type { SessionStore } from './session-store';

const HOTLINE_REGION_CODE: LocalSetting<string | null> = { name: 'hotlineRegionCode', defaultValue: null };

interface HotlineState {
  /** Null follows the phone's locale. */
  chosenRegionCode: string | null;
}

export interface HotlineStore {
  state: StoreApi<HotlineState>;
  chooseRegion(regionCode: string): void;
}

export function createHotlineStore(session: SessionStore): HotlineStore {
  const state = createStore<HotlineState>(() => ({ chosenRegionCode: null }));

  function chooseRegion(regionCode: string): void {
    state.setState({ chosenRegionCode: regionCode });
    const sessionState = session.state.getState();
    if (sessionState.status !== 'ready') return;
    void sessionState.member.localSettings.setValue(HOTLINE_REGION_CODE, regionCode);
  }

  session.state.subscribe((sessionState) => {
    if (sessionState.status !== 'ready') return;
    const { chosenRegionCode } = state.getState();
    // A choice made before sign-in is newer than the stored one.
    if (chosenRegionCode) chooseRegion(chosenRegionCode);
    else
      state.setState({ chosenRegionCode: sessionState.member.localSettings.getValue(HOTLINE_REGION_CODE) });
  });

  return { state, chooseRegion };
}
