export type MotionService = object;
