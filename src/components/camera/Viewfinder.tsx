import {useState, type ReactElement, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View, type StyleProp, type ViewStyle} from 'react-native';
import type {CameraProps} from '../../capabilities/Camera';
import {useColors} from '../../context/ThemeContext';
import {useIsScreenActive} from '../../hooks/useIsScreenActive';
import {SIZES} from '../../theme/sizes';
import {COMPACT_FONT_SCALE} from '../../theme/typography';
import {AppText} from '../AppText';
import {Button} from '../Button';
import {Card} from '../Card';
import {Row} from '../Row';
import {CornerMarks} from './CornerMarks';
import {ViewfinderButton} from './ViewfinderButton';

interface Props {
  hint: string;
  /** Width divided by height of the corner marks. */
  aspectRatio: number;
  /** `cameraProps.isActive` is false while the screen is covered or the app is in the background. */
  renderCamera(cameraProps: CameraProps): ReactNode;
  /** ViewfinderButtons to show after the torch button. */
  buttons?: ReactNode;
  style?: StyleProp<ViewStyle>;
}

/** A dark card that grows to fill its parent, with a camera preview and its controls. */
export function Viewfinder({hint, aspectRatio, renderCamera, buttons, style}: Props): ReactElement {
  const {t} = useTranslation();
  const colors = useColors();
  const isActive = useIsScreenActive();
  const [isTorchOn, setIsTorchOn] = useState(false);
  const [hasFailed, setHasFailed] = useState(false);

  return (
    <Card fill="cameraBackground" style={[styles.card, {borderColor: colors.border}, style]}>
      {!hasFailed && renderCamera({isActive, isTorchOn, onError: () => setHasFailed(true)})}
      <AppText
        variant="bodyStrong"
        color="onFill"
        isCentered
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        style={[styles.hint, {backgroundColor: colors.scrim}]}>
        {hasFailed ? t('camera.failed') : hint}
      </AppText>
      {hasFailed ? (
        <View style={styles.failure}>
          <Button
            variant="tinted"
            label={t('common.tryAgain')}
            onPress={() => setHasFailed(false)}
          />
        </View>
      ) : (
        <CornerMarks aspectRatio={aspectRatio} />
      )}
      <Row isSpread style={styles.buttons}>
        <ViewfinderButton
          icon="flashlight"
          label={t(isTorchOn ? 'camera.turnTorchOff' : 'camera.turnTorchOn')}
          isSelected={isTorchOn}
          onPress={() => setIsTorchOn(!isTorchOn)}
        />
        {buttons}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {flexGrow: 1, minHeight: 260, padding: SIZES.gap, borderWidth: 1},
  hint: {
    alignSelf: 'center',
    flexShrink: 0,
    paddingHorizontal: SIZES.gap,
    paddingVertical: 6,
    borderRadius: SIZES.cardRadius,
  },
  failure: {flex: 1, justifyContent: 'center', paddingHorizontal: SIZES.touchTarget},
  buttons: {pointerEvents: 'box-none'},
});
