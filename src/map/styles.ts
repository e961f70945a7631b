import { makeStyles, spacing, typeStyle } from '@/theme';
import { mapColours } from '@/theme/mapColours';

export const useStyles = makeStyles(({ colours, dark }) => ({
  map: {
    position: 'absolute',
    inset: 0,
    zIndex: 0,
    overflow: 'hidden',
    backgroundColor: mapColours(dark).nearLand,
  },
  picker: {
    position: 'absolute',
    left: 0,
    right: 0,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
  arrows: {
    position: 'absolute',
    alignSelf: 'center',
    flexDirection: 'row',
    gap: spacing.sm,
    marginTop: spacing.sm,
    pointerEvents: 'box-none',
  },
  controls: { position: 'absolute', right: spacing.sm, gap: spacing.sm, pointerEvents: 'box-none' },
  attribution: {
    position: 'absolute',
    left: spacing.sm,
    marginBottom: spacing.xs,
    paddingHorizontal: spacing.xs,
    borderRadius: spacing.xs,
    overflow: 'hidden',
    backgroundColor: mapColours(dark).halo,
    color: colours.textMuted,
    fontFamily: typeStyle('body', 1).fontFamily,
    fontSize: 10,
    lineHeight: 14,
    pointerEvents: 'none',
  },
}));
