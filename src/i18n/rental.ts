import { defineTexts } from './defineTexts';

export const rental = defineTexts({}, {});
