/** The Splitframe mark in a 100 × 100 box: a running route that splits a viewfinder frame. */
export const BRAND_MARK = {
  framePath: 'M8 38V22A14 14 0 0 1 22 8H38M92 62V78A14 14 0 0 1 78 92H62',
  frameStrokeWidth: 9,
  routePath: 'M89 25H47C29 25 25 50 43 50H57C75 50 71 75 53 75H11',
  routeStrokeWidth: 13,
};
