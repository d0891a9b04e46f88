/** The side of a monad, the recorders' term for a 1 km grid square. */
export const MONAD_M = 1000;

/** The side of a hectad, the recorders' term for a 10 km grid square. */
export const HECTAD_M = 10_000;
