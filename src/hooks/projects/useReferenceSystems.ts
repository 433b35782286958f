import { useState } from 'react';

import { LAMBERT_93_CRS_CODE } from '@/domain/geodesy/crsCatalogue';
import { suggestCrsForPosition, suggestGeoid } from '@/domain/geodesy/crsSuggestions';
import type { Coordinate } from '@/domain/geometry/types';
import type { Project } from '@/domain/projects/types';
import { useCoarseCoordinate } from '@/hooks/position/usePosition';

export interface ReferenceSystems {
  position: Coordinate | null;
  suggestedCrsCodes: string[];
  crsCode: string;
  geoidId: string | null;
  isChanged: boolean;
  chooseCrs: (crsCode: string) => void;
  chooseGeoid: (geoidId: string | null) => void;
}

/** In a new project, the CRS follows the position and the geoid follows both, until the user chooses. */
export function useReferenceSystems(project: Project | null): ReferenceSystems {
  const position = useCoarseCoordinate();
  const [chosenCrsCode, chooseCrs] = useState(project?.crsCode);
  const [chosenGeoidId, chooseGeoid] = useState(project?.geoidId);
  const suggestedCrsCodes = position ? suggestCrsForPosition(position) : [];
  const crsCode = chosenCrsCode ?? suggestedCrsCodes[0] ?? LAMBERT_93_CRS_CODE;
  return {
    position,
    suggestedCrsCodes,
    crsCode,
    geoidId: chosenGeoidId === undefined ? suggestGeoid(crsCode, position) : chosenGeoidId,
    isChanged: chosenCrsCode !== project?.crsCode || chosenGeoidId !== project?.geoidId,
    chooseCrs,
    chooseGeoid,
  };
}
