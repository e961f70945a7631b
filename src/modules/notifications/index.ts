export { followPushes, keepWithdrawingTokens } from './push';
export { followNotices, keepShowingNotices, type Message } from './store';
