export type CameraViewProps = object;
