import type { User } from '@hanjeong/contract';
import { writtenPhone } from '@hanjeong/rules';

/** What the user signs in with, and where their codes go. */
export const contactOf = ({ phone, email }: User): string => (phone ? writtenPhone(phone) : email) ?? '';
