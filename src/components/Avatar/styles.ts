import { makeStyles, radii } from '@/theme';

export const useStyles = makeStyles(({ colours }) => ({
  avatar: {
    width: 56,
    height: 56,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radii.round,
    backgroundColor: colours.primary,
  },
  large: { width: 88, height: 88 },
}));
