import { useState, type ReactNode } from 'react';
import { ThemeContext } from '@/contexts/ThemeContext';
import { useShot } from '@/lib/camera/use-shot';
import { ShotEditor, type ShotEditorProps } from './ShotEditor';
import { Viewfinder, type CameraSettings } from './Viewfinder';

interface PresetCameraProps extends Pick<
  ShotEditorProps,
  'isBackgroundOnly' | 'onUseAsBackground'
> {
  onClose: () => void;
}

export function PresetCamera({ onClose, ...editorProps }: PresetCameraProps): ReactNode {
  const shot = useShot();
  const [settings, setSettings] = useState<CameraSettings>({ facing: 'back', flash: 'off' });
  return (
    <ThemeContext value="dark">
      {shot.data ? (
        <ShotEditor shot={shot.data} onRetake={shot.reset} {...editorProps} />
      ) : (
        <Viewfinder
          settings={settings}
          isBusy={shot.isPending}
          onSettingsChange={setSettings}
          onCapture={shot.mutate}
          onClose={onClose}
        />
      )}
    </ThemeContext>
  );
}
