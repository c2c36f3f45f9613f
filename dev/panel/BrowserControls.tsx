import type { ReactNode } from 'react';
import { RowGroup } from '@/components/ui/RowGroup';
import { Section } from '@/components/ui/Section';
import { CameraControls } from './CameraControls';
import { ControlSwitch } from './ControlSwitch';
import { LocationControls } from './LocationControls';
import { TetherControls } from './TetherControls';

/** The controls of the stand-ins that only the browser entry uses. */
export function BrowserControls(): ReactNode {
  return (
    <>
      <TetherControls />
      <LocationControls />
      <CameraControls />
      <Section title="Permissions" variant="overline">
        <RowGroup>
          <ControlSwitch name="isCameraDenied" icon="camera-outline" title="Deny the camera" />
          <ControlSwitch name="isGalleryDenied" icon="images-outline" title="Deny saving photos" />
          <ControlSwitch
            name="isNotificationsDenied"
            icon="notifications-outline"
            title="Deny notifications"
          />
        </RowGroup>
      </Section>
    </>
  );
}
