import { makeStyles } from '@/theme';

export const useStyles = makeStyles(({ colours }) => ({
  overdue: { borderWidth: 2, borderColor: colours.danger },
}));
