import { makeStyles, radii, spacing } from '@/theme';

export const useStyles = makeStyles(({ colours }) => ({
  plate: {
    alignSelf: 'flex-start',
    paddingHorizontal: 12,
    paddingVertical: spacing.xs,
    borderRadius: radii.control,
    borderWidth: 2,
    borderColor: colours.text,
  },
}));
