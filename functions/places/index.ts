import type { CommandRequest, CommandResult } from '@domain/commands';
import type { Caller, ServerModule } from '../core/module';
import type { Services } from '../core/services';

async function searchPlaces(
  services: Services,
  _caller: Caller,
  { text, near, language }: CommandRequest<'searchPlaces'>,
): Promise<CommandResult<'searchPlaces'>> {
  return { places: services.geo().search(text, { near: near ?? undefined, language }) };
}

async function locatePoint(
  services: Services,
  _caller: Caller,
  { point, language }: CommandRequest<'locatePoint'>,
): Promise<CommandResult<'locatePoint'>> {
  return services.geo().locate(point, language);
}

export const places: ServerModule = {
  commands: {
    searchPlaces: { run: searchPlaces, perMinute: 300 },
    locatePoint: { run: locatePoint, perMinute: 300 },
  },
};
