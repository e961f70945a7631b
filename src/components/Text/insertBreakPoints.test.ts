import { expect, it } from 'vitest';
import { insertBreakPoints } from './insertBreakPoints';

it('leaves words within maxLength unchanged', () => {
  expect(insertBreakPoints('Avbestill turen', 9, 'nb')).toBe('Avbestill turen');
});

it('inserts soft hyphens at the syllables of a longer word', () => {
  expect(insertBreakPoints('Avbestill turen', 5, 'nb')).toBe('Av\u00ADbe\u00ADstill turen');
});

it('hyphenates a Norwegian place name in English text', () => {
  const segments = insertBreakPoints('Nesoddtangen', 5, 'en').split('\u00AD');
  expect(segments.join('')).toBe('Nesoddtangen');
  expect(segments.filter(segment => segment.length > 5)).toEqual([]);
});

it('breaks an email address without hyphens', () => {
  expect(insertBreakPoints('kari@example.com', 5, 'en')).toBe('kari\u200B@example\u200B.com');
});

it('breaks a price before its unit but not between its digits', () => {
  expect(insertBreakPoints('12\u00A0500\u00A0kr', 5, 'nb')).toBe('12\u00A0500 kr');
});

it('splits a name that the patterns cannot hyphenate in halves', () => {
  expect(insertBreakPoints('Ravnkloa', 5, 'nb')).toBe('Ravn\u00ADkloa');
});

it.each(['Strömstad', 'Kárášjohka'])('hyphenates %s across its accented letters', name => {
  expect(insertBreakPoints(name, 5, 'en')).toContain('\u00AD');
});
