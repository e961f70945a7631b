import { makeStyles, radii, spacing } from '@/theme';

export const useStyles = makeStyles(({ colours }) => ({
  topRow: { alignItems: 'flex-start' },
  status: {
    flex: 1,
    minHeight: 56,
    justifyContent: 'center',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.card,
    backgroundColor: colours.hero,
    boxShadow: `0 2px 12px ${colours.shadow}`,
  },
  otherRide: { paddingVertical: spacing.xs },
  actions: { alignItems: 'stretch' },
  action: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingVertical: spacing.xs,
    borderRadius: radii.control,
    backgroundColor: colours.primaryTint,
  },
  dangerAction: { backgroundColor: colours.dangerTint },
}));
