import { formatCoordinates } from "@/codes/formatCoordinates";

it("formats degrees and decimal minutes with their hemispheres", () => {
  expect(formatCoordinates({ lat: 51.7365, lon: -5.296 })).toEqual(["51° 44.19′ N", "5° 17.76′ W"]);
});

it("pads minutes below 10 with a zero", () => {
  expect(formatCoordinates({ lat: -33.1, lon: 151.05 })).toEqual(["33° 06.00′ S", "151° 03.00′ E"]);
});

it("carries minutes that round to 60 into the degrees", () => {
  expect(formatCoordinates({ lat: 51.99999, lon: -4 })).toEqual(["52° 00.00′ N", "4° 00.00′ W"]);
});
