/** Two RTK measurements of one point fall within this distance of each other. */
export const DUPLICATE_DISTANCE_M = 0.05;

/** Line ends within this distance are joined. */
export const JOIN_DISTANCE_M = 0.001;

/** A wider gap between two line ends is taken as intended. */
export const MAX_GAP_M = 0.5;
