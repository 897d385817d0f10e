import { useState, type ReactElement } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { IconButton } from '@/components/ui/IconButton';
import { RepeatWindow } from '@/domain/scan/repeats';
import { cameraScan, type Scan } from '@/domain/scan/scan';
import { useStrings } from '@/hooks/useStrings';
import { scanStrings } from '@/locales/scan';
import { makeStyles, radius, space, useTheme } from '@/theme';
import { CameraTroubleCard } from './CameraTroubleCard';
import { Viewfinder } from './Viewfinder';
import type { CameraStatus } from './viewfinder-props';

interface Props {
  height: number;
  /** Called once for an item, however long it stays in view. */
  onScan: (scan: Scan) => void;
  /** Makes it a strip, which the user can fold and which takes no room where there is no camera. */
  onFold?: () => void;
  style?: StyleProp<ViewStyle>;
}

/** What the last camera did. A strip starts from it, so that the screen does not jump on each visit. */
let lastState: CameraStatus['state'] = 'absent';
const remember = ({ state }: CameraStatus): void => void (lastState = state);

/** The camera's picture with its guide and torch, or the reason that there is none. */
export function CameraPane({ height, onScan, onFold, style }: Props): ReactElement {
  const t = useStrings(scanStrings);
  const styles = useStyles();
  const { color } = useTheme();
  const [status, setStatus] = useState<CameraStatus>({
    state: onFold && lastState !== 'live' ? lastState : 'starting',
  });
  const [attempt, setAttempt] = useState(0);
  const [torch, setTorch] = useState(false);
  const [sightings] = useState(() => new RepeatWindow());

  const { state } = status;
  const trouble = state === 'starting' || state === 'live' ? undefined : state;
  const retry = () => {
    setStatus({ state: 'starting' });
    setAttempt(attempt + 1);
  };
  return (
    <View testID="camera" style={[style, onFold && trouble === 'absent' && styles.gone]}>
      {trouble && <CameraTroubleCard trouble={trouble} onRetry={retry} onFold={onFold} />}
      <View
        role="group"
        aria-label={t('camera')}
        style={[styles.picture, { height }, trouble && styles.gone]}
      >
        <Viewfinder
          key={attempt}
          torch={torch}
          onStatus={(next) => {
            remember(next);
            setStatus(next);
          }}
          onSighting={(code, seenAt) => {
            if (sightings.admit(cameraScan(code, seenAt))) onScan(cameraScan(code, performance.now()));
          }}
        />
        <View style={styles.guide} />
        {onFold && (
          <IconButton
            icon="chevron-up"
            label={t('hideCamera')}
            color={color.onFill}
            style={[styles.corner, styles.left]}
            onPress={onFold}
          />
        )}
        {status.state === 'live' && status.hasTorch && (
          <IconButton
            icon={torch ? 'flashlight' : 'flashlight-outline'}
            label={t(torch ? 'torchOff' : 'torchOn')}
            color={color.onFill}
            style={[styles.corner, styles.right]}
            onPress={() => setTorch(!torch)}
          />
        )}
      </View>
    </View>
  );
}

const useStyles = makeStyles(({ color }) => ({
  gone: { display: 'none' },
  picture: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radius.card,
    backgroundColor: color.camera,
  },
  guide: {
    width: '56%',
    maxWidth: 280,
    height: '66%',
    borderRadius: radius.control,
    borderWidth: 2,
    borderColor: color.cameraGuide,
  },
  corner: { position: 'absolute', top: space.xs, backgroundColor: color.scrim },
  left: { left: space.xs },
  right: { right: space.xs },
}));
