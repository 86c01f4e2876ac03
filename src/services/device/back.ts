/**
 * Gives the browser's Back `count` things to close, one a press. Overlays go
 * before screens. On a phone, Paper and React Navigation take Back themselves.
 */
export const addBackSteps: (
  layer: 'screen' | 'overlay',
  count: number,
  close: () => void,
) => () => void = () => () => {};
