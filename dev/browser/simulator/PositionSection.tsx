import { FIX_TYPE_LABELS, simulateFixType } from '@dev/fakes/operatorCommands';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { ChoiceControl } from './ChoiceControl';
import { NumberControl } from './NumberControl';
import { type SectionProps, SimulatorSection } from './SimulatorSection';
import { ToggleControl } from './ToggleControl';

export function PositionSection({ platform: { operator } }: SectionProps): ReactElement {
  const { fixType, horizontalAccuracyM, hasNoise } = useStore(operator.store);
  return (
    <SimulatorSection title="Position">
      <ChoiceControl
        label="Fix type"
        labels={FIX_TYPE_LABELS}
        value={fixType}
        onChange={(value) => simulateFixType(operator, value)}
      />
      <NumberControl
        label="Accuracy (m)"
        value={horizontalAccuracyM}
        onChange={(value) => operator.update({ horizontalAccuracyM: Math.abs(value) })}
      />
      <ToggleControl
        label="Scatter the samples"
        value={hasNoise}
        onChange={(value) => operator.update({ hasNoise: value })}
      />
    </SimulatorSection>
  );
}
