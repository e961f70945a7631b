import { makeStyles, radii, spacing } from '@/theme';

export const useStyles = makeStyles(({ colours }) => ({
  toggle: { justifyContent: 'center' },
  card: {
    padding: spacing.md,
    borderRadius: radii.sheet,
    borderWidth: 2,
    borderColor: colours.well,
    backgroundColor: colours.well,
  },
  cardOn: { borderColor: colours.primary, backgroundColor: colours.primaryTint },
  track: {
    width: 68,
    padding: spacing.xs,
    borderRadius: radii.round,
    backgroundColor: colours.outline,
  },
  largeTrack: { width: 100 },
  trackOn: { alignItems: 'flex-end', backgroundColor: colours.primary },
  thumb: {
    width: 32,
    height: 32,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
    backgroundColor: colours.surface,
  },
  largeThumb: { width: 52, height: 52 },
}));
