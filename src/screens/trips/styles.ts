import { makeStyles, radii, spacing } from '../../theme';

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
  // Five targets and the gaps between them need more room than the page's margins leave on a small phone.
  stars: { justifyContent: 'center', marginHorizontal: -spacing.md },
  star: { alignItems: 'center', justifyContent: 'center' },
  centred: { alignItems: 'center' },
  tag: { flexGrow: 1, minWidth: '45%' },
}));
