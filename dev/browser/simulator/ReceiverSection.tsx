import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { type SectionProps, SimulatorSection } from './SimulatorSection';
import { ToggleControl } from './ToggleControl';

export function ReceiverSection({
  platform: { receiver, fileDialogs },
}: SectionProps): ReactElement {
  const { isPowered, isSilent } = useStore(receiver.store);
  const remainingEpochCount = useStore(
    receiver.replayStore,
    (state) => state.remainingChunks.length,
  );

  async function handleReplay(): Promise<void> {
    const [captureFile] = await fileDialogs.pickFiles({ allowsMultiple: false });
    if (captureFile) {
      const response = await fetch(captureFile.uri);
      receiver.replayCapture(new Uint8Array(await response.arrayBuffer()));
    }
  }

  return (
    <SimulatorSection title="GNSS receiver">
      <ToggleControl label="Switched on" value={isPowered} onChange={receiver.setPowered} />
      <ToggleControl label="Connected but silent" value={isSilent} onChange={receiver.setSilent} />
      <div className="control-row">
        <button onClick={() => receiver.dropConnection()}>Drop the connection</button>
        {remainingEpochCount > 0 ? (
          <button onClick={() => receiver.replayCapture(new Uint8Array())}>
            Stop replay ({remainingEpochCount} left)
          </button>
        ) : (
          <button onClick={handleReplay}>Replay a capture…</button>
        )}
      </div>
    </SimulatorSection>
  );
}
