import { asItLooks, text } from '../fields.ts';
import { saying } from '../wording.ts';
import { MAX_ADDRESS_LENGTH, plainAddress } from './address.ts';
import { accountsMessages } from './messages.ts';

const ADDRESS = /^[^\s@<>()[\]\\:,;"]+@[^\s@<>()[\]\\:,;".]+(\.[^\s@<>()[\]\\:,;".]+)+$/;

const anyEmail = text(MAX_ADDRESS_LENGTH).overwrite(asItLooks).toLowerCase();
const isAddress = (typed: string): boolean => ADDRESS.test(plainAddress(typed));
const NOT_AN_EMAIL = saying(accountsMessages.notAnEmail);

export const typedEmail = anyEmail
  .min(1, saying(accountsMessages.enterEmail))
  .refine(isAddress, NOT_AN_EMAIL);

export const email = typedEmail.overwrite(plainAddress);

/** Left empty, it is null. */
export const optionalEmail = anyEmail
  .refine((typed) => !typed || isAddress(typed), NOT_AN_EMAIL)
  .overwrite(plainAddress)
  .nullable()
  .overwrite((typed) => typed || null);
