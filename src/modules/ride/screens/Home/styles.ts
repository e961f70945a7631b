import { makeStyles, radii, spacing } from '@/theme';

export const useStyles = makeStyles(({ colours }) => ({
  line: { flexDirection: 'row', alignItems: 'center', gap: 12, paddingVertical: spacing.xs },
  whereTo: {
    minHeight: 64,
    paddingHorizontal: spacing.md,
    borderRadius: radii.card,
    backgroundColor: colours.primary,
  },
  pickup: {
    paddingHorizontal: spacing.md,
    borderRadius: radii.card,
    backgroundColor: colours.well,
  },
  words: { flex: 1 },
}));
