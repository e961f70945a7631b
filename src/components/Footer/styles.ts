import { makeStyles, spacing } from '@/theme';

export const PADDING = 12;

export const useStyles = makeStyles(({ colours }) => ({
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingTop: PADDING,
    borderTopWidth: 1,
    borderTopColor: colours.hairline,
    backgroundColor: colours.surface,
  },
}));
