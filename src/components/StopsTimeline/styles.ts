import { makeStyles, radii, spacing } from '@/theme';

export const useStyles = makeStyles(({ colours }) => ({
  waypoint: { flexDirection: 'row', gap: 12 },
  rail: { width: 16, alignItems: 'center' },
  markSlot: { justifyContent: 'center' },
  pickup: {
    width: 16,
    height: 16,
    borderRadius: radii.round,
    borderWidth: 4,
    borderColor: colours.primary,
  },
  stop: { width: 12, height: 12, borderRadius: radii.round, backgroundColor: colours.primary },
  destination: { width: 14, height: 14, borderRadius: 4, backgroundColor: colours.text },
  line: { flex: 1, width: 2, borderRadius: 1, backgroundColor: colours.outline },
  words: { flex: 1 },
  spaced: { paddingBottom: spacing.md },
}));
