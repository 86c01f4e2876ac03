import { StyleSheet } from 'react-native';
import { desk } from '../../../theme/palettes';
import { font, fontSize, space, stroke, tracking } from '../../../theme/tokens';

/** The image is paper in every theme and at every text size. */
export const PAPER = { width: 360, tooth: 6, colour: desk.surface };

const ink = {
  color: desk.text,
  fontFamily: font.regular,
  fontSize: fontSize.body,
};

export const styles = StyleSheet.create({
  offstage: {
    position: 'absolute',
    top: 0,
    left: -20 * PAPER.width,
    pointerEvents: 'none',
  },
  desk: { padding: space.md, backgroundColor: desk.border },
  paper: {
    width: PAPER.width,
    padding: space.lg,
    gap: stroke.thick,
    backgroundColor: PAPER.colour,
  },
  title: {
    ...ink,
    fontFamily: font.bold,
    textAlign: 'center',
    letterSpacing: space.xs,
  },
  day: {
    ...ink,
    fontSize: fontSize.small,
    letterSpacing: tracking,
    textAlign: 'center',
    marginVertical: space.sm,
    paddingVertical: space.xs,
    borderColor: desk.muted,
    borderStyle: 'dashed',
    borderWidth: stroke.thin,
  },
  note: { ...ink, color: desk.muted, fontSize: fontSize.small },
  formula: { ...ink, textAlign: 'right' },
  result: {
    ...ink,
    fontFamily: font.bold,
    textAlign: 'right',
    marginBottom: space.sm,
  },
  subtotal: {
    ...ink,
    fontFamily: font.bold,
    textAlign: 'right',
    paddingTop: space.sm,
    borderTopColor: desk.text,
    borderTopWidth: stroke.thick,
  },
});
