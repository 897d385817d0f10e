import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

interface CameraStripState {
  /** The user's choice, kept on this device. */
  folded: boolean;
  /** Strips on the screen in front. While there is one, the scan field offers to unfold it. */
  strips: number;
}

export const useCameraStrip = create<CameraStripState>()(
  persist((): CameraStripState => ({ folded: false, strips: 0 }), {
    name: 'camera-strip',
    storage: createJSONStorage(() => AsyncStorage),
    partialize: ({ folded }) => ({ folded }),
  }),
);

export function foldCamera(folded: boolean): void {
  useCameraStrip.setState({ folded });
}

export function countCameraStrip(): () => void {
  useCameraStrip.setState(({ strips }) => ({ strips: strips + 1 }));
  return () => useCameraStrip.setState(({ strips }) => ({ strips: strips - 1 }));
}
