import { makeStyles, radii } from '@/theme';

export const useStyles = makeStyles(({ colours }) => ({
  card: {
    justifyContent: 'center',
    padding: 12,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colours.hairline,
    backgroundColor: colours.surface,
  },
  selected: {
    padding: 11,
    borderWidth: 2,
    borderColor: colours.primary,
    backgroundColor: colours.primaryTint,
  },
  compact: { paddingVertical: 3 },
  compactSelected: { paddingVertical: 2 },
  disabled: { borderColor: colours.well, backgroundColor: colours.well },
  row: { gap: 12 },
  besideTick: { paddingLeft: 14 },
  titleRow: { rowGap: 0 },
  faded: { opacity: 0.4 },
  corner: { position: 'absolute', top: -6, left: -8 },
}));
