import { startStack } from '../../../dev/run/stack';
import { startForTests } from '../../emulator/forTests';

export default () =>
  startForTests(() => startStack({ app: 'built', withoutAreas: true, onOutput: console.log }));
