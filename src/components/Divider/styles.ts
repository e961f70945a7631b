import { makeStyles } from '@/theme';

export const useStyles = makeStyles(({ colours }) => ({
  line: { height: 1, backgroundColor: colours.hairline },
}));
