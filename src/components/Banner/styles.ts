import { makeStyles, radii, spacing } from '@/theme';

export const useStyles = makeStyles(({ colours }) => ({
  banner: { gap: 12, paddingHorizontal: spacing.md, paddingVertical: 12, borderRadius: radii.card },
  floating: { boxShadow: `0 4px 16px ${colours.shadow}` },
  row: { flexDirection: 'row', gap: 12 },
  words: { flex: 1 },
}));
