import type { TetherSetup } from '@/lib/database/schema/tether';
import type { ConnectionMode } from '@/lib/tether/setup-form';
import type { CameraProblem } from '@/lib/tether/tether-state';

export interface CameraChoice {
  brand: TetherSetup['brand'];
  mode: ConnectionMode;
}

/** The camera's own settings for each connection mode. */
type BrandGuide = { label: string } & Record<ConnectionMode, string[]>;

export const MODE_NAMES: Record<ConnectionMode, string> = {
  cable: 'Cable',
  wifi: 'Wi-Fi',
  hotspot: 'Hotspot',
};

const SONY_DESTINATION_STEP =
  'Set “Still Img. Save Dest.” to “PC+Camera”, so the card keeps every shot.';

const STANDARD_WIFI_STEP =
  "Turn on the camera's Wi-Fi mode for computers (PTP/IP). Fujifilm cameras need the cable.";

export const BRAND_GUIDES: Record<TetherSetup['brand'], BrandGuide> = {
  canon: {
    label: 'Canon',
    cable: [
      "Turn the camera's Wi-Fi off. If it has “Choose USB connection app”, pick “Photo Import/Remote Control”.",
    ],
    wifi: [
      'On the camera, open “Wi-Fi connection”, choose “Remote control (EOS Utility)”, then “Camera access point mode”.',
    ],
    hotspot: ['On the camera, open “Wi-Fi connection” and choose “Remote control (EOS Utility)”.'],
  },
  nikon: {
    label: 'Nikon',
    cable: ["If the camera's network menu has a USB setting, choose “MTP/PTP”."],
    wifi: [
      'On the camera, choose “Connect to smart device”, then “Wi-Fi connection”. “Connect to computer” does not work.',
    ],
    hotspot: [
      'On the camera, choose “Connect to smart device”, then “Wi-Fi connection (STA mode)”. A body without that mode needs Wi-Fi or the cable.',
    ],
  },
  sony: {
    label: 'Sony',
    cable: ["Set the camera's USB connection mode to “PC Remote”.", SONY_DESTINATION_STEP],
    wifi: [
      'Turn “PC Remote” on with “Wi-Fi Direct”, and turn “Access Authentication” off.',
      SONY_DESTINATION_STEP,
    ],
    hotspot: [
      'Turn “PC Remote” on with “Wi-Fi Access Point”, and turn “Access Authentication” off.',
      SONY_DESTINATION_STEP,
    ],
  },
  other: {
    label: 'Other',
    cable: ["Set the camera's USB mode to PTP, MTP or tether shooting, not mass storage."],
    wifi: [STANDARD_WIFI_STEP],
    hotspot: [STANDARD_WIFI_STEP],
  },
};

const JPEG_STEP = 'Set the camera to JPEG or RAW+JPEG.';

const CONNECTION_STEPS: Record<ConnectionMode, string> = {
  cable: 'Plug the camera into this phone with a data cable, and switch it on.',
  wifi: "Give Splitframe the network name and password that the camera shows, or join it in this phone's settings. Leave mobile data on.",
  hotspot: "Have the camera join this phone's hotspot, or the Wi-Fi network that this phone is on.",
};

export function listSetupSteps({ brand, mode }: CameraChoice): string[] {
  return [JPEG_STEP, ...BRAND_GUIDES[brand][mode], CONNECTION_STEPS[mode]];
}

const NO_CAMERA_MESSAGES: Record<ConnectionMode, string> = {
  cable: 'Check both ends of the cable, and half-press the shutter to wake the camera.',
  wifi: 'Wake the camera, and check that this phone is on its network. On an iPhone, allow Local Network for Splitframe in Settings.',
  hotspot:
    'Wake the camera, and check that it is on the network. If its address has changed, end the session and find it again.',
};

/** Returns what went wrong, and what the photographer can do about it. */
export function describeProblem(
  problem: CameraProblem,
  { brand, mode }: CameraChoice,
): { title: string; message: string } {
  switch (problem) {
    case 'noCamera':
      return { title: 'No camera found', message: NO_CAMERA_MESSAGES[mode] };
    case 'permissionDenied':
      return {
        title: 'Allow access to the camera',
        message:
          "Try again and allow access when the phone asks. If it doesn't ask, allow it in Settings.",
      };
    case 'pairingRejected':
      return {
        title: 'The camera declined to pair',
        message:
          'On the camera, start a connection to a new device. Then try again and accept Splitframe.',
      };
    case 'cameraBusy':
      return {
        title: 'The camera is busy',
        message: "Close the camera's menus and any other app that is connected to it.",
      };
    case 'transferRefused':
      return {
        title: "The camera won't share its photos",
        message: BRAND_GUIDES[brand][mode].join(' '),
      };
    case 'noCard':
      return {
        title: "The camera can't read its card",
        message: 'Insert a memory card and close the card door.',
      };
    case 'noResponse':
      return {
        title: "The camera isn't answering",
        message: 'Switch it off and on again. Splitframe reconnects by itself.',
      };
  }
}
