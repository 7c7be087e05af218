import type { Vector3 } from 'three';
import { offsetPoint, toVector, X_AXIS, type Point } from '../math';
import { MATERIALS } from '../render/materials';
import { getBodyPoint, type SideLandmarks, type SolvedPose } from '../rig/solvePose';
import { createCable, createStraightBar, createWeightStack } from './cables';
import { getGripCenter } from './freeWeights';
import {
  createBox,
  createCylinder,
  createDisc,
  createPad,
  createPost,
  createTube,
  moveParts,
  type Part,
  type Position,
} from './parts';

/** Returns a padded roller along X. */
export function createRoller(center: Position): Part[] {
  return createTube([toVector(center).setX(-0.17), toVector(center).setX(0.17)], 0.05, MATERIALS.upholstery);
}

export function createGrips({ left, right }: SolvedPose): Part[] {
  return [left, right].map((side) => createCylinder(getGripEnd(side, -1), getGripEnd(side, 1), 0.016, MATERIALS.iron));
}

/** Returns fixed grips in both hands, joined by a crossbar at `crossbarZ`. */
export function createSeatHandles(body: SolvedPose, crossbarZ = body.left.grip.z): Part[] {
  const [left, right] = [getGripEnd(body.left, -1), getGripEnd(body.right, -1)];
  const crossbar = toVector([0, left.y - 0.06, crossbarZ]);
  return [
    ...createGrips(body),
    ...createTube([left, crossbar.clone().setX(left.x), crossbar.clone().setX(right.x), right], 0.015),
  ];
}

function getGripEnd({ grip, thumbDirection }: SideLandmarks, sign: number): Vector3 {
  return grip.clone().addScaledVector(thumbDirection, sign * 0.08);
}

/** Returns a lever from each hand to an axle at `pivot`, which a weight stack at `stackZ` carries. */
export function createLeverMachine(body: SolvedPose, pivot: Point, stackZ: number, lift: number): Part[] {
  const [pivotX, pivotY, pivotZ] = pivot;
  const levers = [body.left, body.right].flatMap((side) => {
    const sidePivot = toVector([Math.sign(side.grip.x) * pivotX, pivotY, pivotZ]);
    // The lever joins the grip at its outer end, or at its upper end when the grip is vertical.
    const isVertical = Math.abs(side.thumbDirection.y) > 0.7;
    const gripEnd = getGripEnd(side, isVertical ? 1 : -1);
    const bend = isVertical ? gripEnd.clone().setY(pivotY) : gripEnd.clone().setX(sidePivot.x);
    return [...createTube([gripEnd, bend, sidePivot], 0.019), createDisc(sidePivot, X_AXIS, 0.05, 0.06)];
  });
  return [
    ...createGrips(body),
    ...levers,
    ...createTube([
      [-pivotX, pivotY, pivotZ],
      [pivotX, pivotY, pivotZ],
    ]),
    ...createTube([
      [0, pivotY, pivotZ],
      [0, pivotY, stackZ],
    ]),
    ...moveParts(createWeightStack(pivotY, lift), 0, [0, 0, stackZ]),
  ];
}

/** Returns a roller on a lever that turns about the knees. `shinOffset` is positive in front of the shins. */
export function createKneeLever(body: SolvedPose, shinOffset: number, lift: number): Part[] {
  const roller = getBodyPoint(body, 'calf_l', [0.19, 0.15, 0.012 + shinOffset]);
  const pivot = body.left.knee.clone().setX(-0.28);
  return [
    ...createRoller(roller),
    ...createTube([roller.clone().setX(0), roller.clone().setX(pivot.x), pivot, pivot.clone().setX(-0.5)], 0.02),
    createDisc(pivot, X_AXIS, 0.09, 0.04),
    ...moveParts(createWeightStack(1.2, lift), 90, [-0.52, 0, pivot.z - 0.19]),
  ];
}

/** Returns a sled under the feet, on rails that rise from `pelvis` at `railPitch`. */
export function createLegPressSled(body: SolvedPose, pelvis: Point, railPitch: number): Part[] {
  const plate = offsetPoint(
    offsetPoint(body.left.ankle.clone().setX(0).toArray(), railPitch, 0.09),
    railPitch - 90,
    0.02,
  );
  const railBase = offsetPoint(pelvis, railPitch + 90, 0.26);
  const carriage = offsetPoint(offsetPoint(plate, railPitch + 90, 0.24), railPitch, 0.1);
  const weights = offsetPoint(plate, railPitch, 0.22);
  const railTop = offsetPoint(railBase, railPitch, 1.35);
  return [
    createBox(plate, [0.62, 0.035, 0.5], MATERIALS.iron, railPitch),
    createBox(carriage, [0.5, 0.06, 0.3], MATERIALS.frame, railPitch + 90),
    ...createTube([offsetPoint(plate, railPitch, 0.04), weights, carriage]),
    createCylinder(toVector(weights).setX(-0.5), toVector(weights).setX(0.5), 0.024, MATERIALS.steel),
    ...[-1, 1].flatMap((side) => [
      createDisc(toVector(weights).setX(side * 0.38), X_AXIS, 0.18, 0.05),
      ...createTube(
        [railBase, railTop, [0, 0.03, railTop[2]] as const, [0, 0.03, railBase[2]] as const, railBase].map((point) =>
          toVector(point).setX(side * 0.22),
        ),
      ),
    ]),
  ];
}

export function createSeatedCalfLever(body: SolvedPose): Part[] {
  const pad = body.left.knee
    .clone()
    .add(toVector([0, 0.1, -0.05]))
    .setX(0);
  const weights = pad.clone().add(toVector([0, -0.2, 0.42]));
  return [
    ...createRoller(pad),
    ...createTube([[0, 0.36, 0.1], pad.clone().setY(pad.y - 0.22), weights], 0.022),
    ...createTube([pad, pad.clone().setY(pad.y - 0.22)], 0.018),
    createCylinder(weights.clone().setX(-0.16), weights.clone().setX(0.16), 0.022, MATERIALS.steel),
    ...[-0.07, 0.07].map((x) => createDisc(weights.clone().setX(x), X_AXIS, 0.15, 0.045)),
    createBox([0, 0.05, 0.58], [0.46, 0.1, 0.14], MATERIALS.iron),
    ...createTube([
      [0, 0.03, 0.08],
      [0, 0.03, 0.55],
    ]),
  ];
}

export function createPulldownStation(body: SolvedPose): Part[] {
  const pulley: Point = [0, 1.92, 0.1];
  return [
    createStraightBar(body),
    createCable(pulley, getGripCenter(body)),
    createDisc(pulley, X_AXIS, 0.05, 0.03),
    ...createTube([
      [0, 1.98, 0.08],
      [0, 1.98, 0.8],
    ]),
    ...createTube([
      [0, 0.03, 0.08],
      [0, 0.03, 0.8],
    ]),
    ...createRoller([0, 0.66, 0.3]),
    ...createTube(
      [
        [0, 0.66, 0.3],
        [0, 0.03, 0.42],
      ],
      0.022,
    ),
    ...moveParts(createWeightStack(1.98, 1.7 - body.left.grip.y), 0, [0, 0, 0.8]),
  ];
}

/** Returns a plate under both soles, which are tilted by `footPitch`. */
export function createFootPlate(body: SolvedPose, footPitch: number): Part[] {
  const center = getBodyPoint(body, 'foot_l', [0.2, -0.015, 0.08]).setX(0);
  const support = offsetPoint(center.toArray(), footPitch, -0.04);
  return [createBox(center, [0.44, 0.025, 0.3], MATERIALS.iron, footPitch), ...createPost(support)];
}

export function createStationaryBike(body: SolvedPose, crankCenter: Point, saddle: Point): Part[] {
  const handlebar = getGripCenter(body);
  const flywheel: Point = [0, 0.32, 0.66];
  const pedals = (['l', 'r'] as const).flatMap((side) => {
    const sign = side === 'l' ? 1 : -1;
    const pedal = getBodyPoint(body, `foot_${side}`, [sign * 0.2, -0.013, 0.125]);
    return [
      createBox(pedal, [0.1, 0.022, 0.08], MATERIALS.iron),
      ...createTube(
        [pedal, pedal.clone().setX(sign * 0.06), toVector(crankCenter).setX(sign * 0.06)],
        0.012,
        MATERIALS.steel,
      ),
    ];
  });
  return [
    ...pedals,
    createPad(saddle, 0.15, 0.26),
    createStraightBar(body),
    createDisc(crankCenter, X_AXIS, 0.11, 0.07),
    createDisc(flywheel, X_AXIS, 0.23, 0.07),
    ...createTube([offsetPoint(saddle, 0, -0.07), crankCenter, [0, 0.04, -0.25]], 0.03),
    ...createTube([crankCenter, [0, 0.72, 0.52]], 0.03),
    ...createTube([handlebar, [0, 0.72, 0.52], [0, 0.04, 0.82], [0, 0.04, -0.25]], 0.03),
    ...[-0.25, 0.82].flatMap((z) => createPost([0, 0.05, z], 0.52)),
  ];
}

export function createRowingMachine(body: SolvedPose, footPitch: number): Part[] {
  const pelvis = getBodyPoint(body, 'pelvis', [0, 0.933, -0.006]);
  return [
    createPad(pelvis.setY(pelvis.y - 0.09), 0.3, 0.27),
    createBox([0, 0.27, -0.02], [0.08, 0.06, 1.3], MATERIALS.steel),
    ...createPost([0, 0.26, -0.62]),
    ...createFootPlate(body, footPitch),
    ...createTube(
      [
        [0, 0.27, 0.6],
        [0, 0.48, 1.15],
      ],
      0.035,
    ),
    createDisc([0, 0.52, 1.2], X_AXIS, 0.25, 0.16),
    ...createPost([0, 0.3, 1.2]),
    createStraightBar(body),
    createCable([0, 0.68, 1.1], getGripCenter(body)),
  ];
}
