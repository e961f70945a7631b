import { makeStyles, radii } from '@/theme';

export const useStyles = makeStyles(({ colours }) => ({
  map: {
    flexGrow: 1,
    minHeight: 190,
    pointerEvents: 'none',
    overflow: 'hidden',
    borderRadius: radii.card,
    backgroundColor: colours.well,
  },
}));
