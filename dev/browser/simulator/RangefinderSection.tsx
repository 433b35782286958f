import { type ReactElement, useState } from 'react';

import { NumberControl } from './NumberControl';
import { type SectionProps, SimulatorSection } from './SimulatorSection';

export function RangefinderSection({ platform: { rangefinder } }: SectionProps): ReactElement {
  const [distanceM, setDistanceM] = useState(20);
  const [azimuthDeg, setAzimuthDeg] = useState(90);
  const [inclinationDeg, setInclinationDeg] = useState(0);
  return (
    <SimulatorSection title="Rangefinder">
      <NumberControl label="Range (m)" value={distanceM} onChange={setDistanceM} />
      <NumberControl label="Magnetic azimuth (°)" value={azimuthDeg} onChange={setAzimuthDeg} />
      <NumberControl label="Inclination (°)" value={inclinationDeg} onChange={setInclinationDeg} />
      <div className="control-row">
        <button onClick={() => rangefinder.sendShot(distanceM, azimuthDeg, inclinationDeg)}>
          Fire
        </button>
        <button onClick={() => rangefinder.sendShot(null, azimuthDeg, inclinationDeg)}>
          Miss the target
        </button>
      </div>
    </SimulatorSection>
  );
}
