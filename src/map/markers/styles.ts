import { makeStyles, MIN_TARGET, radii } from '@/theme';
import { mapColours } from '@/theme/mapColours';

const PULSE_SIZE = 160;

function disc(size: number): { width: number; height: number; borderRadius: number } {
  return { width: size, height: size, borderRadius: radii.round };
}

export const useStyles = makeStyles(({ colours, dark }) => {
  const { me, rim, route } = mapColours(dark);
  const centred = { alignItems: 'center', justifyContent: 'center' } as const;
  const raised = { borderColor: rim, borderWidth: 3, boxShadow: `0 1px 5px ${colours.shadow}` };

  return {
    marker: { ...centred, minWidth: MIN_TARGET, minHeight: MIN_TARGET },
    me: { ...disc(22), ...raised, backgroundColor: me },
    meHalo: { ...disc(48), position: 'absolute', backgroundColor: me, opacity: 0.18 },
    pickup: { ...disc(28), ...centred, ...raised, backgroundColor: route },
    pickupEye: { ...disc(8), backgroundColor: rim },
    stop: { ...disc(20), ...raised, backgroundColor: route },
    pulse: { ...disc(PULSE_SIZE), ...centred },
    ripple: { ...disc(PULSE_SIZE), position: 'absolute', backgroundColor: route },
    stillRipple: { opacity: 0.16, transform: [{ scale: 0.6 }] },
    station: {
      ...disc(42),
      ...centred,
      ...raised,
      borderWidth: 2,
      borderColor: route,
      backgroundColor: colours.surface,
    },
    chosenStation: { ...disc(52), ...raised, backgroundColor: route },
  };
});
