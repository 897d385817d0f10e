/** Why there is no picture. `unseen` is a browser that has no access and shows no camera to ask about. */
export type CameraTrouble = 'denied' | 'insecure' | 'absent' | 'unseen' | 'failed';

export type CameraStatus =
  { state: 'starting' } | { state: 'live'; hasTorch: boolean } | { state: CameraTrouble };

/** The picture fills its parent. The camera runs for as long as this is mounted. */
export interface ViewfinderProps {
  torch: boolean;
  /** Called for every frame that shows a code. `seenAt` is in milliseconds, on a clock of the camera's own. */
  onSighting: (code: string, seenAt: number) => void;
  onStatus: (status: CameraStatus) => void;
}
