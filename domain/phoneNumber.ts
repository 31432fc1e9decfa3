const E164_PATTERN = /^\+1(\d{3})(\d{3})(\d{4})$/;
const TOLL_FREE_AREA_CODE_PATTERN = /^8(\d)\1$/;

/** Formats an E.164 number for display. Short codes such as 988 are returned unchanged. */
export function formatPhoneNumber(phoneNumber: string): string {
  return phoneNumber.replace(E164_PATTERN, (_match, areaCode: string, exchange: string, line: string) =>
    TOLL_FREE_AREA_CODE_PATTERN.test(areaCode)
      ? `1-${areaCode}-${exchange}-${line}`
      : `(${areaCode}) ${exchange}-${line}`,
  );
}
