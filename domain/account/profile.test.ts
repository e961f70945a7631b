import { describe, expect, it } from 'vitest';
import { contactSchema, emailSchema, formatPhone, signUpSchema } from './profile';

const phoneOf = (phone: string) => contactSchema.safeParse({ name: 'Kari', phone });

describe('a phone number', () => {
  it.each([
    ['40612345', '+4740612345'],
    ['406 12 345', '+4740612345'],
    [' 40 61 23 45 ', '+4740612345'],
    ['0047 406 12 345', '+4740612345'],
    ['4740612345', '+4740612345'],
    ['(+47) 406-12-345', '+4740612345'],
    ['\u202a+47\u00a0406\u00a012\u00a0345\u202c', '+4740612345'],
    ['47612345', '+4747612345'],
    ['+46 (0)70-123 45 67', '+46701234567'],
    ['0049 1512 3456789', '+4915123456789'],
    ['+1 (213) 373-4253', '+12133734253'],
  ])('typed as %j is stored as %s', (typed, stored) => {
    expect(phoneOf(typed).data?.phone).toBe(stored);
  });

  it.each(['', '4061234', '406123456', '070-123 45 67', 'ring meg', '4'.repeat(500)])(
    'typed as %j is refused',
    typed => {
      expect(phoneOf(typed).error?.issues[0]?.message).toBe('phone_invalid');
    },
  );

  it('is shown in groups that can be typed back in', () => {
    expect(phoneOf(formatPhone('+4740612345')).data?.phone).toBe('+4740612345');
    expect(formatPhone('+4740612345')).toMatch(/^\+47 \d+ /);
  });
});

describe('an email address', () => {
  it.each([
    [' Kari.Nordmann@Example.NO ', 'kari.nordmann@example.no'],
    ["o'hara+taxi@mail.example.com", "o'hara+taxi@mail.example.com"],
    ['post@BLÅBÆR.no', 'post@blåbær.no'],
  ])('typed as %j is stored as %s', (typed, stored) => {
    expect(emailSchema.parse(typed)).toBe(stored);
  });

  it.each([
    'kari',
    'kari@example',
    'a@example.no, b@example.no',
    'a@example.no\nBcc: b@example.no',
  ])('typed as %j is refused', typed => {
    expect(emailSchema.safeParse(typed).error?.issues[0]?.message).toBe('email_invalid');
  });
});

it('makes one tidy line of a name, and refuses a blank one', () => {
  const nameOf = (name: string) => contactSchema.safeParse({ name, phone: '40612345' });
  expect(nameOf('  A\u030Ase \r\n Ødegård ').data?.name).toBe('Åse Ødegård');
  expect(nameOf(' \n').error?.issues[0]?.message).toBe('name_missing');
});

it('keeps a new password as typed, and wants 8 characters', () => {
  const signUp = (password: string) => signUpSchema.safeParse({ email: 'a@example.no', password });
  expect(signUp(' fjord  ').data?.password).toBe(' fjord  ');
  expect(signUp('fjorden').error?.issues[0]?.message).toBe('password_short');
});
