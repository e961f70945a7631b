import { makeStyles, radii } from '@/theme';

export const useStyles = makeStyles(({ colours }) => ({
  track: { overflow: 'hidden', borderRadius: radii.round, backgroundColor: colours.hairline },
  bar: { height: 8, borderRadius: radii.round },
}));
