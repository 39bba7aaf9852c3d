import { CameraView, type CameraType } from 'expo-camera';
import { useRef, useState } from 'react';
import { Modal, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton, Inline, Text, themedStyles, Touchable, useAppWidth } from '../../components/kit';
import { SPACE } from '../../constants/theme';
import { useCommonText } from '../../locales/common';
import { useMyPageText } from '../../locales/my-page';

/** Mount it only once the camera is allowed: on the web the preview itself would prompt. */
export function CameraCapture({ onTaken, onClose }: { onTaken: (uri: string) => void; onClose: () => void }) {
  const t = useMyPageText();
  const common = useCommonText();
  const styles = useStyles();
  const { top, bottom } = useSafeAreaInsets();
  const side = useAppWidth() - 2 * SPACE.xxl;
  const camera = useRef<CameraView>(null);
  const [facing, setFacing] = useState<CameraType>('front');
  const [ready, setReady] = useState(false);
  const [taking, setTaking] = useState(false);
  const [failed, setFailed] = useState(false);
  const take = async () => {
    setTaking(true);
    const picture = await camera.current?.takePictureAsync().catch(() => undefined);
    setTaking(false);
    setFailed(!picture);
    if (picture) onTaken(picture.uri);
  };
  return (
    <Modal animationType="slide" statusBarTranslucent aria-label={t('takePhoto')} onRequestClose={onClose}>
      <View style={[styles.page, { paddingTop: top, paddingBottom: bottom }]}>
        <View style={[styles.lens, { width: side, height: side, borderRadius: side / 2 }]}>
          <CameraView
            ref={camera}
            facing={facing}
            style={styles.fill}
            onCameraReady={() => setReady(true)}
            onMountError={() => setFailed(true)}
          />
        </View>
        {failed && (
          <Text colour="danger" role="alert">
            {t('cameraFailed')}
          </Text>
        )}
        <Inline justify="space-between" style={{ width: side }}>
          <IconButton icon="close" size={28} label={common('close')} onPress={onClose} />
          <Touchable
            aria-label={t('shutter')}
            disabled={!ready || taking}
            onPress={take}
            style={styles.shutter}
          />
          <IconButton
            icon="camera-reverse-outline"
            size={28}
            label={t('flipCamera')}
            onPress={() => setFacing(facing === 'front' ? 'back' : 'front')}
          />
        </Inline>
      </View>
    </Modal>
  );
}

const useStyles = themedStyles((colours) => ({
  page: { flex: 1, alignItems: 'center', justifyContent: 'space-evenly', backgroundColor: colours.page },
  lens: { overflow: 'hidden', backgroundColor: colours.card },
  fill: { flex: 1 },
  shutter: {
    width: 72,
    height: 72,
    borderRadius: 36,
    borderWidth: 6,
    borderColor: colours.green,
    backgroundColor: colours.onScrim,
  },
}));
