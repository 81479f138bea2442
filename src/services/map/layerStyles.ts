/** Lengths are in points, except `dashPattern`, which is in line widths. */
export const POINT_STYLE = { radius: 7, outlineWidth: 2.5 };

export const CIRCLE_LINE_STYLE = { width: 1.5, dashPattern: [3, 2] };

export const CIRCLE_OPACITIES = {
  dashed: { fill: 0.05, line: 0.8 },
  filled: { fill: 0.14, line: 0 },
};
