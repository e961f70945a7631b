export { followPushes, keepWithdrawingTokens, useGivenTokens } from './push';
export { followNotices, keepShowingNotices, useNotices, type Message } from './store';
