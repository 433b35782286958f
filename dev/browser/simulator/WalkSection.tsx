import { WALK_AZIMUTHS_DEG, walkInDirection } from '@dev/fakes/operatorCommands';
import { type ReactElement, useState } from 'react';
import { useStore } from 'zustand';

import type { Coordinate } from '@/domain/geometry/types';

import { NumberControl } from './NumberControl';
import { type SectionProps, SimulatorSection } from './SimulatorSection';

function parseLatitudeLongitude(text: string): Coordinate | null {
  const [latitudeDeg = NaN, longitudeDeg = NaN] = text
    .trim()
    .split(/[\s,;]+/)
    .map(parseFloat);
  return Math.abs(latitudeDeg) <= 90 && Math.abs(longitudeDeg) <= 180
    ? [longitudeDeg, latitudeDeg]
    : null;
}

export function WalkSection({ platform: { operator } }: SectionProps): ReactElement {
  const { coordinate, speedMPerS } = useStore(operator.store);
  const [distanceM, setDistanceM] = useState(5);
  const [destinationText, setDestinationText] = useState('');
  const destination = parseLatitudeLongitude(destinationText);

  return (
    <SimulatorSection title="Walk">
      <p>Right-click the map to walk to that place.</p>
      <div className="control-row">
        {Object.entries(WALK_AZIMUTHS_DEG).map(([direction, azimuthDeg]) => (
          <button key={direction} onClick={() => walkInDirection(operator, azimuthDeg, distanceM)}>
            {direction}
          </button>
        ))}
      </div>
      <NumberControl label="Distance (m)" value={distanceM} onChange={setDistanceM} />
      <NumberControl
        label="Speed (m/s)"
        value={speedMPerS}
        onChange={(value) => operator.update({ speedMPerS: Math.abs(value) })}
      />
      <label>
        Latitude, longitude
        <input
          value={destinationText}
          placeholder={`${coordinate[1].toFixed(5)}, ${coordinate[0].toFixed(5)}`}
          onChange={(event) => setDestinationText(event.target.value)}
        />
      </label>
      {destination && (
        <div className="control-row">
          <button onClick={() => operator.walkTo(destination)}>Walk there</button>
          <button onClick={() => operator.update({ coordinate: destination, destination: null })}>
            Jump there
          </button>
        </div>
      )}
    </SimulatorSection>
  );
}
