import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import { urlOf } from '../../emulator/ports';
import type { Controls } from '../../controls';
import { DeviceControls } from './DeviceControls';
import { ServerControls } from './ServerControls';

/** page.css has the same width. */
const FRAMED_FROM = 800;

export function Panel({ controls }: { controls: Controls }): ReactElement | null {
  if (useWindowDimensions().width < FRAMED_FROM) return null;

  return (
    <>
      <DeviceControls />
      <ServerControls controls={controls} />
      <a href={urlOf('inbox')} target="_blank" rel="noreferrer">
        Open the mail inbox
      </a>
    </>
  );
}
