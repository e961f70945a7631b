import { makeStyles, radii, spacing } from '@/theme';

export const useStyles = makeStyles(({ colours }) => ({
  bar: {
    flexDirection: 'row',
    gap: spacing.sm,
    paddingHorizontal: spacing.xs,
    paddingTop: 6,
    borderTopWidth: 1,
    borderTopColor: colours.hairline,
    backgroundColor: colours.surface,
  },
  tab: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  pill: {
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.round,
    backgroundColor: colours.surface,
  },
  openPill: { backgroundColor: colours.primaryTint },
}));
