import { makeStyles, radii } from '@/theme';

export const useStyles = makeStyles(({ colours }) => ({
  tick: {
    width: 28,
    height: 28,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderColor: colours.outline,
  },
  square: { borderRadius: 8 },
  round: { borderRadius: radii.round },
  on: { borderColor: colours.primary, backgroundColor: colours.primary },
}));
