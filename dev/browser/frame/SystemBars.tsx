import type { FakeNetwork } from '@dev/fakes/createFakeNetwork';
import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import type { ReactElement } from 'react';
import type { EdgeInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

interface SystemBarsProps {
  insets: EdgeInsets;
  network: FakeNetwork;
}

export function SystemBars({ insets, network }: SystemBarsProps): ReactElement {
  const { isOnline } = useStore(network.store);
  return (
    <>
      <div className="status-bar" style={{ height: insets.top }} aria-hidden>
        <time>09:41</time>
        <MaterialCommunityIcons
          name={isOnline ? 'signal-cellular-3' : 'airplane'}
          size={15}
          color="white"
        />
        <MaterialCommunityIcons name="battery-80" size={15} color="white" />
      </div>
      <div className="home-indicator" />
    </>
  );
}
