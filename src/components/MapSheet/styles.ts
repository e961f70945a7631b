import { StyleSheet } from 'react-native';
import { makeStyles, MIN_TARGET, radii, spacing } from '@/theme';

export const useStyles = makeStyles(({ colours }) => ({
  overlay: { ...StyleSheet.absoluteFill, pointerEvents: 'box-none' },
  area: { flex: 1, pointerEvents: 'box-none' },
  sheet: {
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colours.surface,
    boxShadow: `0 -2px 16px ${colours.shadow}`,
  },
  handle: {
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingTop: spacing.md,
    paddingBottom: spacing.sm,
  },
  grip: {
    position: 'absolute',
    top: 6,
    alignSelf: 'center',
    width: 40,
    height: 5,
    borderRadius: radii.round,
    backgroundColor: colours.hairline,
  },
  invisible: { opacity: 0 },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  title: { flex: 1 },
  // Kept when there is no button, or the title would rewrap and change whether there is one.
  toggleSlot: { width: MIN_TARGET, minHeight: MIN_TARGET },
  content: { gap: 12, padding: spacing.md, paddingTop: spacing.sm },
  base: { backgroundColor: colours.surface },
}));
