/** Body coordinates: the origin is the base of the neck, and the ground is at `GROUND_Y`. */
import type { Point } from './svg.js';

export const GROUND_Y = 585;

/** The middle joint (elbow or knee) and the last (wrist or ankle), with x positive outwards. */
export type LimbJoints = [middle: Point, end: Point];

/** The leading arm is on the side of the trailing leg. */
export interface Pose {
  leadingArm: LimbJoints;
  trailingArm: LimbJoints;
  leadingLeg: LimbJoints;
  trailingLeg: LimbJoints;
  leanDeg: number;
  headTiltDeg: number;
}

const stride: Pose = {
  leadingArm: [
    [102, 122],
    [58, 72],
  ],
  trailingArm: [
    [102, 102],
    [92, 152],
  ],
  leadingLeg: [
    [22, 380],
    [8, 526],
  ],
  trailingLeg: [
    [30, 372],
    [50, 396],
  ],
  leanDeg: 2.5,
  headTiltDeg: -4,
};

const flight: Pose = {
  leadingArm: [
    [104, 114],
    [64, 58],
  ],
  trailingArm: [
    [104, 98],
    [104, 150],
  ],
  leadingLeg: [
    [32, 322],
    [40, 440],
  ],
  trailingLeg: [
    [24, 386],
    [14, 510],
  ],
  leanDeg: -2.5,
  headTiltDeg: 4,
};

const RAISED_ARM: LimbJoints = [
  [128, -46],
  [150, -132],
];

export const POSES = {
  stride,
  flight,
  cheer: {
    ...stride,
    leadingArm: [
      [138, -24],
      [142, -110],
    ],
    headTiltDeg: 5,
  },
  selfie: { ...stride, leadingArm: stride.trailingArm, leanDeg: 0, headTiltDeg: -6 },
  victory: { ...stride, leadingArm: RAISED_ARM, trailingArm: RAISED_ARM, leanDeg: -1 },
} satisfies Record<string, Pose>;
