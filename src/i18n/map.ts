import { defineTexts } from './defineTexts';

export const map = defineTexts({}, {});
