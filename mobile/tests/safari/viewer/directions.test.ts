import { getCameraDirection, getCompassPoint } from "@/safari/viewer/directions";

it.each([
  ["upright", [0, 90, 0], 0, 0],
  ["upright and turned left", [30, 90, 0], -30, 0],
  ["upright, with the same turn split between alpha and gamma", [100, 90, -70], -30, 0],
  ["tilted towards the ground", [-45, 60, 0], 45, -30],
  ["tilted towards the sky, where the sensors flip alpha and gamma", [135, 60, 180], 45, 30],
])(
  "gives the camera direction of a phone that is %s",
  (_description, anglesDeg, yawDeg, pitchDeg) => {
    const [alphaRad, betaRad, gammaRad] = anglesDeg.map((angleDeg) => (angleDeg * Math.PI) / 180);

    expect(getCameraDirection({ alphaRad, betaRad, gammaRad })).toEqual({
      yawDeg: expect.closeTo(yawDeg),
      pitchDeg: expect.closeTo(pitchDeg),
    });
  },
);

it.each([
  [0, "n"],
  [23, "ne"],
  [-22, "n"],
  [-90, "w"],
  [180, "s"],
  [-170, "s"],
  [450, "e"],
])("names bearing %d° as %s", (bearingDeg, expectedPoint) => {
  expect(getCompassPoint(bearingDeg)).toBe(expectedPoint);
});
