import { makeStyles, radii, spacing } from '@/theme';

export const useStyles = makeStyles(({ colours }) => ({
  screen: { flex: 1, backgroundColor: colours.background },
  page: { flexGrow: 1 },
  green: { backgroundColor: colours.hero },
  hero: { gap: spacing.md, paddingHorizontal: spacing.md, paddingTop: spacing.lg },
  back: { alignSelf: 'flex-start', margin: -12 },
  titles: { gap: spacing.xs },
  sheet: {
    flexGrow: 1,
    gap: spacing.md,
    marginTop: -radii.sheet,
    paddingHorizontal: spacing.md,
    paddingTop: spacing.lg,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colours.background,
  },
}));
