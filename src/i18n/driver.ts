import { defineTexts } from './defineTexts';

export const driver = defineTexts({}, {});
