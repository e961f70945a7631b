import { makeStyles, radii, spacing } from '@/theme';

export const useStyles = makeStyles(({ colours }) => ({
  notice: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
    paddingVertical: spacing.lg,
  },
  words: { alignSelf: 'stretch', gap: spacing.sm },
  action: { minWidth: 200, marginTop: spacing.sm },
  skeleton: { gap: spacing.sm },
  skeletonRow: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    padding: spacing.md,
    borderRadius: radii.card,
    backgroundColor: colours.well,
  },
  skeletonDisc: {
    width: 44,
    height: 44,
    borderRadius: radii.round,
    backgroundColor: colours.hairline,
  },
  skeletonLines: { flex: 1, gap: 10 },
  skeletonLine: {
    width: '80%',
    height: 14,
    borderRadius: radii.round,
    backgroundColor: colours.hairline,
  },
  short: { width: '45%' },
}));
