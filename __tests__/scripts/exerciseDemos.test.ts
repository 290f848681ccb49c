import { MOTIONS } from '@/scripts/exerciseDemos/motions';
import { getAnkleOffset, STANDING, TOE_RADIUS } from '@/scripts/exerciseDemos/pose';
import { type LegJoints, solveSkeleton } from '@/scripts/exerciseDemos/skeleton';
import { sampleMotion } from '@/scripts/exerciseDemos/timeline';
import { getDistance } from '@/scripts/exerciseDemos/vector';

function getToeHeight({ ankle, pitch }: LegJoints): number {
  return ankle[1] - getAnkleOffset(pitch)[1];
}

test('rejects a pose whose feet are out of reach', () => {
  expect(() => solveSkeleton({ ...STANDING, pelvis: [0, 120, 0] })).toThrow('out of reach');
});

describe.each(Object.entries(MOTIONS))('%s', (_, motion) => {
  const { frames } = sampleMotion(motion);
  const legs = frames.flatMap(({ leftLeg, rightLeg }) => [leftLeg, rightLeg]);

  test('keeps the length of the shins', () => {
    const lengths = legs.map(({ knee, ankle }) => getDistance(knee, ankle));
    expect(Math.max(...lengths)).toBeCloseTo(Math.min(...lengths));
  });

  test('keeps knees and toes within 2 cm of the floor or above it', () => {
    const heights = legs.flatMap((leg) => [leg.knee[1] - 5, getToeHeight(leg) - TOE_RADIUS]);
    expect(Math.min(...heights)).toBeGreaterThan(-2);
  });

  test('moves no elbow or knee more than 10 cm between frames, the loop point included', () => {
    const distances = frames.flatMap((frame, index) => {
      const previous = frames.at(index - 1) ?? frame;
      return [
        getDistance(frame.leftArm.elbow, previous.leftArm.elbow),
        getDistance(frame.rightArm.elbow, previous.rightArm.elbow),
        getDistance(frame.leftLeg.knee, previous.leftLeg.knee),
        getDistance(frame.rightLeg.knee, previous.rightLeg.knee),
      ];
    });
    expect(Math.max(...distances)).toBeLessThan(10);
  });
});
