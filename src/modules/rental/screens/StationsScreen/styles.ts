import { makeStyles, spacing } from '@/theme';

export const useStyles = makeStyles(({ colours }) => ({
  views: { paddingHorizontal: spacing.md, paddingVertical: spacing.sm },
  list: { padding: spacing.md, gap: spacing.md },
  map: { flex: 1, overflow: 'hidden' },
  picked: { padding: spacing.md, borderTopWidth: 1, borderColor: colours.hairline },
}));
