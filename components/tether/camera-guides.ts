import type { TetherSetup } from '@/lib/database/schema/tether';
import type { CameraProblem } from '@/lib/tether/tether-state';

type CameraChoice = Pick<TetherSetup, 'brand' | 'link'>;

interface BrandGuide {
  label: string;
  /** The camera's own settings for each kind of link. */
  cable: string[];
  wifi: string[];
}

const SONY_DESTINATION_STEP =
  'Set “Still Img. Save Dest.” to “PC+Camera”, so the card keeps every shot.';

export const BRAND_GUIDES: Record<TetherSetup['brand'], BrandGuide> = {
  canon: {
    label: 'Canon',
    cable: [
      "Turn the camera's Wi-Fi off. If it has “Choose USB connection app”, pick “Photo Import/Remote Control”.",
    ],
    wifi: [
      'On the camera, open “Wi-Fi connection”, choose “Remote control (EOS Utility)”, then “Camera access point mode”.',
    ],
  },
  nikon: {
    label: 'Nikon',
    cable: ["If the camera's network menu has a USB setting, choose “MTP/PTP”."],
    wifi: [
      'On the camera, choose “Connect to smart device”, then “Wi-Fi connection”. “Connect to computer” does not work.',
    ],
  },
  sony: {
    label: 'Sony',
    cable: ["Set the camera's USB connection mode to “PC Remote”.", SONY_DESTINATION_STEP],
    wifi: [
      'Turn “PC Remote” on with “Wi-Fi Direct”, and turn “Access Authentication” off.',
      SONY_DESTINATION_STEP,
    ],
  },
  other: {
    label: 'Other',
    cable: ["Set the camera's USB mode to PTP, MTP or tether shooting, not mass storage."],
    wifi: [
      "Turn on the camera's Wi-Fi mode for computers (PTP/IP). Fujifilm cameras need the cable.",
    ],
  },
};

const JPEG_STEP = 'Set the camera to JPEG or RAW+JPEG.';

const CONNECTION_STEPS: Record<TetherSetup['link'], string> = {
  cable: 'Plug the camera into this phone with a data cable, and switch it on.',
  wifi: "Join the camera's network in this phone's Wi-Fi settings, and leave mobile data on.",
};

export function listSetupSteps({ brand, link }: CameraChoice): string[] {
  return [JPEG_STEP, ...BRAND_GUIDES[brand][link], CONNECTION_STEPS[link]];
}

/** Returns what went wrong, and what the photographer can do about it. */
export function describeProblem(
  problem: CameraProblem,
  { brand, link }: CameraChoice,
): { title: string; message: string } {
  switch (problem) {
    case 'noCamera':
      return {
        title: 'No camera found',
        message:
          link === 'cable'
            ? 'Check both ends of the cable, and half-press the shutter to wake the camera.'
            : 'Wake the camera, and check that this phone is on its network. On an iPhone, allow Local Network for Splitframe in Settings.',
      };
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
        message: BRAND_GUIDES[brand][link].join(' '),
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
