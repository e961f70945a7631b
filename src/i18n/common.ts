import { defineTexts } from './defineTexts';

export const common = defineTexts({}, {});
