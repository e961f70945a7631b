import { makeStyles, radii, spacing } from '@/theme';

export const useStyles = makeStyles(({ colours }) => ({
  card: {
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colours.hairline,
    backgroundColor: colours.surface,
  },
  outlined: {},
  tinted: { borderColor: colours.primaryTint, backgroundColor: colours.primaryTint },
  floating: { boxShadow: `0 4px 16px ${colours.shadow}` },
  padded: { padding: spacing.md, gap: 12 },
  flush: { overflow: 'hidden' },
}));
