import { makeStyles, radii, spacing } from '@/theme';

export const useStyles = makeStyles(({ colours }) => ({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colours.hairline,
    backgroundColor: colours.surface,
  },
  words: { flexShrink: 1 },
  selected: { backgroundColor: colours.primary, borderColor: colours.primary },
  disabled: { backgroundColor: colours.well, borderColor: colours.well },
  struck: { textDecorationLine: 'line-through' },
}));
