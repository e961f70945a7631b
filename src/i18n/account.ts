import { defineTexts } from './defineTexts';

export const account = defineTexts({}, {});
