import { makeStyles, spacing } from '@/theme';

export const useStyles = makeStyles(({ colours }) => ({
  section: { gap: 12, marginTop: spacing.sm },
  divided: { paddingTop: spacing.lg, borderTopWidth: 1, borderTopColor: colours.hairline },
}));
