import { ensurePack } from '@geo/build/ensurePack';

export default async () => {
  await ensurePack();
};
