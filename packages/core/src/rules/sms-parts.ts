import { SegmentedMessage } from 'sms-segments-calculator';

/** How many SMS a carrier bills. One letter outside GSM-7 cuts a part from 160 characters to 70. */
export function smsParts(text: string): number {
  return text ? new SegmentedMessage(text).segmentsCount : 0;
}
