import type { ReactElement } from 'react';
import type { Task } from '../../agenda';
import { CancelSheet, NoShowSheet } from './CancelSheets';
import { HandOverSheet } from './HandOverSheet';
import { TakeBackSheet } from './TakeBackSheet';
import type { TaskProps } from './task';

const SHEETS = {
  handOver: HandOverSheet,
  takeBack: TakeBackSheet,
  cancel: CancelSheet,
  noShow: NoShowSheet,
};

export function TaskSheet({ task, ...props }: TaskProps & { task: Task }): ReactElement {
  const Sheet = SHEETS[task];
  return <Sheet {...props} />;
}
