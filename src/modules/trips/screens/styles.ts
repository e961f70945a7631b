import { makeStyles, radii, spacing } from '@/theme';

export const useStyles = makeStyles(({ colours }) => ({
  list: { flexGrow: 1, gap: spacing.md, padding: spacing.md, paddingTop: spacing.sm },
  band: { paddingHorizontal: spacing.md, paddingVertical: spacing.sm + spacing.xs },
  lastBand: { backgroundColor: colours.well },
  map: {
    height: 220,
    pointerEvents: 'none',
    overflow: 'hidden',
    borderRadius: radii.card,
    backgroundColor: colours.well,
  },
  // On a small phone, five targets and their gaps need the page's margins too.
  stars: {
    flexDirection: 'row',
    justifyContent: 'center',
    gap: spacing.sm,
    marginHorizontal: -spacing.md,
  },
  star: { alignItems: 'center', justifyContent: 'center' },
  centred: { alignItems: 'center' },
  tag: { flexGrow: 1, flexBasis: '45%' },
  stackedTag: { flexGrow: 1 },
}));
