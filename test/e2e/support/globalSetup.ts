import { startStack } from '../../../dev/run/stack';
import { startForTests } from '../../emulator/forTests';

export default () => startForTests(() => startStack({ app: 'built', onOutput: console.log }));
