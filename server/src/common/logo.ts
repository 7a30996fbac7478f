export const LOGO_SIZE = 96;

/** SVG path data and fill colours, from back to front. */
export const LOGO_SHAPES = [
  {
    path: 'M22 0h52a22 22 0 0 1 22 22v52a22 22 0 0 1-22 22H22A22 22 0 0 1 0 74V22A22 22 0 0 1 22 0z',
    fill: '#1E40AF',
  },
  {
    path: 'M48 15c-16 0-28 12-28 27 0 18 20 33 26 38a3 3 0 0 0 4 0c6-5 26-20 26-38 0-15-12-27-28-27z',
    fill: '#FFFFFF',
  },
  { path: 'M48 27l14 7.5L48 42l-14-7.5z', fill: '#34D399' },
  { path: 'M33 37l13.8 7.4v15L33 52z', fill: '#1E40AF' },
  { path: 'M63 37l-13.8 7.4v15L63 52z', fill: '#3B82F6' },
];

export const LOGO_SVG = `<svg width="36" height="36" viewBox="0 0 ${LOGO_SIZE} ${LOGO_SIZE}" aria-hidden="true">
  ${LOGO_SHAPES.map(({ path, fill }) => `<path d="${path}" fill="${fill}"/>`).join('')}
</svg>`;
