import { makeStyles, radii } from '@/theme';

export const useStyles = makeStyles(({ colours }) => ({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.round },
  plain: {},
  tinted: { backgroundColor: colours.primaryTint },
  outlined: { borderWidth: 1, borderColor: colours.hairline, backgroundColor: colours.surface },
  floating: {
    borderWidth: 1,
    borderColor: colours.hairline,
    backgroundColor: colours.surface,
    boxShadow: `0 2px 8px ${colours.shadow}`,
  },
  disabled: { backgroundColor: colours.well },
}));
