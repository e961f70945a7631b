import { defineTexts } from './defineTexts';

export const host = defineTexts({}, {});
