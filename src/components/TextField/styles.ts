import { makeStyles, MIN_TARGET, radii, spacing } from '@/theme';

export const useStyles = makeStyles(({ colours }) => ({
  field: { gap: spacing.sm },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    borderWidth: 1,
    borderColor: colours.outline,
    borderRadius: radii.control,
    backgroundColor: colours.surface,
  },
  focused: { borderColor: colours.primary, boxShadow: `0 0 0 1.5px ${colours.primary}` },
  invalid: { borderColor: colours.danger, boxShadow: `0 0 0 1.5px ${colours.danger}` },
  icon: { marginLeft: 12, marginRight: -spacing.xs },
  input: {
    flex: 1,
    minWidth: MIN_TARGET,
    minHeight: MIN_TARGET,
    paddingHorizontal: 14,
    paddingVertical: spacing.sm,
    color: colours.text,
    // The box around the input shows the focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: { paddingVertical: 14, textAlignVertical: 'top' },
}));
