import { makeStyles, radii, spacing } from '@/theme';

export const useStyles = makeStyles(({ colours }) => ({
  screen: { flex: 1, backgroundColor: colours.well },
  trip: { flex: 1, justifyContent: 'center', gap: 0, paddingVertical: spacing.xs },
  extra: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colours.hairline,
  },
  filledExtra: {
    borderWidth: 2,
    borderColor: colours.primary,
    backgroundColor: colours.primaryTint,
  },
  confirmRow: { alignItems: 'stretch' },
  notes: { flexGrow: 0 },
}));
