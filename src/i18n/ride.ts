import { defineTexts } from './defineTexts';

export const ride = defineTexts({}, {});
