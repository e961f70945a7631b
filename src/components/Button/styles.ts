import { makeStyles, radii, spacing } from '@/theme';

export const useStyles = makeStyles(({ colours }) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: 12,
    paddingVertical: spacing.sm,
    borderRadius: radii.control,
    borderWidth: 1.5,
    borderColor: 'transparent',
  },
  filled: { backgroundColor: colours.primary, borderColor: colours.primary },
  outlined: { backgroundColor: colours.surface, borderColor: colours.primary },
  danger: { backgroundColor: colours.surface, borderColor: colours.danger },
  plain: {},
  large: { minHeight: 72, borderRadius: radii.card },
  words: { flexShrink: 1 },
  withDetail: { paddingVertical: spacing.xs },
  tight: { paddingHorizontal: spacing.xs, paddingVertical: spacing.xs },
  disabled: { backgroundColor: colours.well, borderColor: colours.outline, borderStyle: 'dashed' },
}));
