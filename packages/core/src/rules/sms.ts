export const SMS_LIMIT = 160;

export function smsLength(text: string): number {
  return [...text].length;
}

/** For text that no person typed as an SMS, such as a reminder with a long title in it. */
export function fitSms(text: string): string {
  return smsLength(text) <= SMS_LIMIT ? text : `${[...text].slice(0, SMS_LIMIT - 3).join('')}...`;
}
