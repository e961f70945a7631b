import { defineTexts } from './defineTexts';

export const trips = defineTexts({}, {});
