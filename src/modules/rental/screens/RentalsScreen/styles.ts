import { makeStyles, radii, spacing } from '@/theme';

export const useStyles = makeStyles(({ colours }) => ({
  kinds: { gap: spacing.sm },
  tiles: { flexDirection: 'row' },
  tile: {
    flex: 1,
    alignItems: 'center',
    paddingVertical: spacing.sm + 2,
    paddingHorizontal: 2,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colours.outline,
    backgroundColor: colours.surface,
  },
  chosenTile: {
    paddingVertical: spacing.sm,
    paddingHorizontal: 0,
    borderWidth: 3,
    borderColor: colours.primary,
    backgroundColor: colours.primaryTint,
  },
}));
