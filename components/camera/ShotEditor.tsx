import Slider from '@react-native-community/slider';
import { useMutation } from '@tanstack/react-query';
import { useFocusEffect } from 'expo-router';
import { useCallback, useState, type ReactNode } from 'react';
import { BackHandler, StyleSheet } from 'react-native';
import { ExportButtons } from '@/components/export/ExportButtons';
import { useExportStage } from '@/components/export/use-export-stage';
import { Button } from '@/components/ui/Button';
import { FittedFrame } from '@/components/ui/FittedFrame';
import { Row } from '@/components/ui/Flex';
import { StackHeader } from '@/components/ui/Headers';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { gutters, MIN_TOUCH_SIZE } from '@/constants/layout';
import { useServices } from '@/contexts/RuntimeContext';
import { useColors } from '@/contexts/ThemeContext';
import { ORIGINAL_STYLE } from '@/lib/camera/styles';
import { createTiles } from '@/lib/camera/tiles';
import type { Shot } from '@/lib/camera/use-shot';
import { showErrorBanner } from '@/lib/feedback/banners';
import type { LocalImage } from '@/lib/services/files';
import { StyledPhoto } from './StyledPhoto';
import { StyleStrip } from './StyleStrip';

export interface ShotEditorProps {
  shot: Shot;
  /** Offers only "Use photo", for a camera that the art editor has opened. */
  isBackgroundOnly?: boolean;
  onUseAsBackground: (photo: LocalImage) => void;
  onRetake: () => void;
}

export function ShotEditor({
  shot,
  isBackgroundOnly = false,
  onUseAsBackground,
  onRetake,
}: ShotEditorProps): ReactNode {
  const { files } = useServices();
  const colors = useColors();
  const { stage, exportImage } = useExportStage();
  const [cameraStyle, setCameraStyle] = useState(ORIGINAL_STYLE);
  const [intensityPercent, setIntensityPercent] = useState(100);
  const look = { cameraStyle, intensity: intensityPercent / 100 };
  const isOriginal = cameraStyle === ORIGINAL_STYLE;

  async function createImage(): Promise<string> {
    // Android reports no load for an image that it has cached, so each export has new tiles.
    const tiles = await createTiles(shot.full);
    return exportImage({
      sizePx: shot.full,
      imageUris: tiles.map(({ uri }) => uri),
      renderContent: (size, onImageLoad) => (
        <StyledPhoto photo={shot.full} tiles={tiles} onTileLoad={onImageLoad} {...look} {...size} />
      ),
    }).finally(() => Promise.all(tiles.map(({ uri }) => files.deleteFile(uri))));
  }

  const createBackground = useMutation({
    mutationFn: async () => onUseAsBackground({ ...shot.full, uri: await createImage() }),
    onError: showErrorBanner,
  });

  useFocusEffect(
    useCallback(() => {
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        onRetake();
        return true;
      });
      return () => subscription.remove();
    }, [onRetake]),
  );

  const footer = (
    <>
      <Button
        label={isBackgroundOnly ? 'Use photo' : 'Use in run art'}
        icon={isBackgroundOnly ? 'checkmark' : 'color-palette-outline'}
        variant={isBackgroundOnly ? 'primary' : 'tinted'}
        size="small"
        isBusy={createBackground.isPending}
        onPress={createBackground.mutate}
      />
      {!isBackgroundOnly && <ExportButtons createImage={createImage} />}
    </>
  );

  return (
    <>
      {stage}
      <Screen header={<StackHeader title="Choose a style" onBack={onRetake} />} footer={footer}>
        <FittedFrame aspectRatio={shot.full.width / shot.full.height}>
          {(size) => (
            <Row accessible role="img" aria-label={`Your photo in ${cameraStyle.name}`}>
              <StyledPhoto photo={shot.preview} {...look} {...size} />
            </Row>
          )}
        </FittedFrame>
        <StyleStrip
          thumbnail={shot.thumbnail}
          selectedStyle={cameraStyle}
          onSelect={setCameraStyle}
        />
        <Row gap={12} style={[styles.intensity, isOriginal && styles.disabled]}>
          <Text variant="label" color="secondaryText">
            Intensity
          </Text>
          <Slider
            accessibilityLabel="Intensity"
            disabled={isOriginal}
            maximumValue={100}
            step={5}
            value={intensityPercent}
            onValueChange={setIntensityPercent}
            minimumTrackTintColor={colors.brand}
            maximumTrackTintColor={colors.mutedText}
            thumbTintColor={colors.text}
            style={styles.slider}
          />
          <Text
            variant="label"
            align="right"
            style={styles.percentage}
          >{`${intensityPercent}%`}</Text>
        </Row>
      </Screen>
    </>
  );
}

const styles = StyleSheet.create({
  intensity: { paddingHorizontal: gutters.header, paddingVertical: 2 },
  disabled: { opacity: 0.45 },
  slider: { flex: 1, height: MIN_TOUCH_SIZE },
  percentage: { minWidth: 36 },
});
