import type { ServerModule } from '../core/module';
import { createAccount } from './createAccount';
import { deleteAccount } from './deleteAccount';
import { eraseAccount } from './erasure';
import { mailPasswordReset, sendPasswordReset, sendVerification } from './links';
import { syncDriverRole } from './roles';

export const accounts: ServerModule = {
  commands: {
    sendVerification: { run: sendVerification, allowUnverified: true },
    sendPasswordReset: { run: sendPasswordReset, public: true },
    createAccount: { run: createAccount, allowUnverified: true },
    deleteAccount: { run: deleteAccount },
  },
  jobs: { mailPasswordReset: { run: mailPasswordReset }, eraseAccount: { run: eraseAccount } },
  triggers: {
    onDriverProfile: { collection: 'driverProfiles', run: syncDriverRole },
  },
};
