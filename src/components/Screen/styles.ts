import { makeStyles, spacing } from '@/theme';

export const useStyles = makeStyles(({ colours }) => ({
  screen: { flex: 1, backgroundColor: colours.background },
  fill: { flex: 1 },
  content: { flexGrow: 1, gap: spacing.md, paddingHorizontal: spacing.md, paddingTop: spacing.sm },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    minHeight: 72,
    paddingLeft: spacing.md,
    paddingRight: spacing.sm,
    paddingVertical: spacing.xs,
  },
  headerWithBack: { minHeight: 64, paddingLeft: spacing.xs },
}));
